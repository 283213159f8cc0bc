import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import './preview.css';

const MIN_WORKBENCH_WIDTH = 760;

const root = createRoot(document.querySelector('#root') as HTMLElement);

// The workbench loads this page again in a phone-sized frame, where it shows the app.
if (window.self === window.top && window.innerWidth >= MIN_WORKBENCH_WIDTH) {
  const { Workbench } = await import('./panel/Workbench');
  root.render(createElement(Workbench));
} else {
  // NetInfo would follow this API, whose change event Chromium omits when it goes offline.
  Reflect.deleteProperty(Navigator.prototype, 'connection');

  const { renderApp } = await import('./renderApp');
  root.render(await renderApp());
}
