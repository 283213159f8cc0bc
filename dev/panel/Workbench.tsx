import { type ReactElement, useRef } from 'react';
import { ClockSection } from './ClockSection';
import { DeviceSection } from './DeviceSection';
import { LoginSection } from './LoginSection';
import { MailSection } from './MailSection';
import { CourierSection, PayoutSection } from './ProviderSections';
import './Workbench.css';

/** The app in a phone-sized frame, beside the dev panel. */
export function Workbench(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);

  return (
    <main className="workbench">
      <div className="bezel">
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
