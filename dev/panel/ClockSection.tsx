import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { devApi, usePolledRoute } from './devApi';

const HOURS_BY_LABEL = {
  '1 hour': 1,
  '6 hours': 6,
  '1 day': 24,
  '2 days': 48,
  '5 days': 120,
};

export function ClockSection(): ReactElement {
  const clock = usePolledRoute<{ now: string }>('/dev/clock');

  return (
    <section>
      <h2>Server clock</h2>
      <div className="buttons">
        {Object.entries(HOURS_BY_LABEL).map(([label, hours]) => (
          <button
            key={label}
            onClick={() =>
              devApi.post('/dev/clock/advance', {
                durationSeconds: hours * 3600,
              })
            }
          >
            +{label}
          </button>
        ))}
      </div>
      <p>{clock && format(clock.now, 'EEEE d MMMM, HH:mm')}</p>
    </section>
  );
}
