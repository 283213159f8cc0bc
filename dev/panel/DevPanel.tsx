import { type ReactElement, useRef } from 'react';
import { ClockSection } from './ClockSection';
import { DeviceSection } from './DeviceSection';
import { LoginSection } from './LoginSection';
import { MailSection } from './MailSection';
import { CourierSection, PayoutSection } from './ProviderSections';
import './DevPanel.css';

/** The dev controls, beside the app in a phone-sized frame. */
export function DevPanel(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);

  return (
    <main className="dev-panel">
      <div className="phone-frame">
        <iframe
          ref={frameRef}
          title="Rehang"
          src={location.href}
          allow="camera; microphone; clipboard-write"
        />
      </div>
      <aside aria-label="Dev panel">
        <LoginSection
          onSwitch={() =>
            frameRef.current?.contentWindow?.location.replace('/')
          }
        />
        <CourierSection />
        <ClockSection />
        <DeviceSection getAppWindow={() => frameRef.current?.contentWindow} />
        <PayoutSection />
        <MailSection />
      </aside>
    </main>
  );
}
