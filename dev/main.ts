import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import './preview.css';

const MIN_DEV_PANEL_WIDTH = 760;

const root = createRoot(document.querySelector('#root') as HTMLElement);

// The dev panel loads this page again in a phone-sized frame, where it shows the app.
if (window.self === window.top && window.innerWidth >= MIN_DEV_PANEL_WIDTH) {
  const { DevPanel } = await import('./panel/DevPanel');
  root.render(createElement(DevPanel));
} else {
  // NetInfo would follow this API, whose change event Chromium omits when it goes offline.
  Reflect.deleteProperty(Navigator.prototype, 'connection');

  const { renderApp } = await import('./renderApp');
  root.render(await renderApp());
}
