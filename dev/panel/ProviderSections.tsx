import type { ReactElement } from 'react';
import { formatPrice } from '../../src/shared/utils/price';
import { devApi, usePolledRoute } from './devApi';

interface EventRow {
  /** The `/dev` path of the parcel or payout. */
  path: string;
  label: string;
  status: string;
}

interface EventSectionProps {
  title: string;
  emptyText: string;
  rows: EventRow[];
  labelsByEventType: Record<string, string>;
}

function EventSection({
  title,
  emptyText,
  rows,
  labelsByEventType,
}: EventSectionProps): ReactElement {
  return (
    <section>
      <h2>{title}</h2>
      {rows.length === 0 && <p>{emptyText}</p>}
      <ul>
        {rows.map(({ path, label, status }) => (
          <li key={path} className="row">
            <span>
              {label} <small>{status}</small>
            </span>
            {Object.entries(labelsByEventType).map(([type, eventLabel]) => (
              <button
                key={type}
                disabled={type === status}
                onClick={() => devApi.post(`${path}/events`, { type })}
              >
                {eventLabel}
              </button>
            ))}
          </li>
        ))}
      </ul>
    </section>
  );
}

export function CourierSection(): ReactElement {
  const shipments =
    usePolledRoute<
      { trackingNo: string; status: string; description: string }[]
    >('/dev/shipments');

  return (
    <EventSection
      title="Courier"
      emptyText="A parcel appears here once a seller gets its label."
      labelsByEventType={{ scanned: 'Scan', delivered: 'Deliver' }}
      rows={(shipments ?? [])
        .filter(({ status }) => status !== 'delivered' && status !== 'voided')
        .map(({ trackingNo, status, description }) => ({
          path: `/dev/shipments/${trackingNo}`,
          label: description,
          status,
        }))}
    />
  );
}

export function PayoutSection(): ReactElement {
  const payouts =
    usePolledRoute<{ id: string; amountMinor: number; status: string }[]>(
      '/dev/payouts',
    );

  return (
    <EventSection
      title="Payouts"
      emptyText="A payout appears here after a withdrawal."
      labelsByEventType={{ paid: 'Pay', returned: 'Return' }}
      rows={(payouts ?? []).map(({ id, amountMinor, status }) => ({
        path: `/dev/payouts/${id}`,
        label: formatPrice(amountMinor),
        status,
      }))}
    />
  );
}
