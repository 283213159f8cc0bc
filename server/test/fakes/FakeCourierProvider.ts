import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  sql,
} from '../../src/database/query.ts';
import type {
  CourierProvider,
  Label,
  LabelRequest,
  Shipment,
  TrackingEvent,
} from '../../src/providers/CourierProvider.ts';
import type { FakeContext } from './fakeContext.ts';
import { renderLabel } from './renderLabel.ts';
import { parseWebhook } from './webhooks.ts';

export interface ShipmentSummary extends Omit<Shipment, 'events'> {
  description: string;
}

export interface FakeCourierProvider extends CourierProvider {
  /** Resolves with false when `trackingNo` is unknown. */
  addTrackingEvent(
    trackingNo: string,
    type: TrackingEvent['type'],
  ): Promise<boolean>;
  listShipments(): Promise<ShipmentSummary[]>;
}

interface ShipmentRow extends ShipmentSummary {
  scannedAt: Date | null;
  deliveredAt: Date | null;
}

const SUMMARY_COLUMNS = sql`
  tracking_no, description,
  CASE
    WHEN delivered_at IS NOT NULL THEN 'delivered'
    WHEN scanned_at IS NOT NULL THEN 'scanned'
    WHEN is_voided THEN 'voided'
    ELSE 'created'
  END AS status
`;

function toShipment(row: ShipmentRow): Shipment {
  const events: TrackingEvent[] = [];

  if (row.scannedAt) {
    events.push({ type: 'scanned', occurredAt: row.scannedAt });
  }

  if (row.deliveredAt) {
    events.push({ type: 'delivered', occurredAt: row.deliveredAt });
  }

  return { trackingNo: row.trackingNo, status: row.status, events };
}

export function createFakeCourierProvider({
  pool,
  clock,
  runCall,
  emitWebhook,
}: FakeContext): FakeCourierProvider {
  async function selectShipment(
    reference: string,
  ): Promise<Shipment | undefined> {
    const row = await queryOptionalRow<ShipmentRow>(
      pool,
      sql`
        SELECT ${SUMMARY_COLUMNS}, scanned_at, delivered_at
        FROM fake_providers.shipments WHERE reference = ${reference}
      `,
    );

    return row && toShipment(row);
  }

  async function insertLabel(request: LabelRequest): Promise<Label> {
    const { trackingNo } = await queryRow<{ trackingNo: string }>(
      pool,
      sql`SELECT 'RH' || nextval('fake_providers.tracking_numbers') || 'GB' AS tracking_no`,
    );
    const pdf = await renderLabel(request, trackingNo);

    return queryRow(
      pool,
      sql`
        INSERT INTO fake_providers.shipments (reference, tracking_no, description, pdf)
        VALUES (${request.reference}, ${trackingNo}, ${request.description}, ${pdf})
        ON CONFLICT (reference) DO UPDATE SET reference = excluded.reference
        RETURNING 'created' AS status, tracking_no, pdf
      `,
    );
  }

  return {
    parseWebhook,

    createLabel: request =>
      runCall('createLabel', async isRefused =>
        isRefused
          ? { status: 'refused', reason: 'the address is not served' }
          : insertLabel(request),
      ),

    getShipment: reference =>
      runCall('getShipment', () => selectShipment(reference)),

    voidLabel: ({ reference }) =>
      runCall('voidLabel', async () => {
        await executeStatement(
          pool,
          sql`UPDATE fake_providers.shipments SET is_voided = true WHERE reference = ${reference}`,
        );

        return selectShipment(reference);
      }),

    redactShipment: reference =>
      runCall('redactShipment', async () => {
        await executeStatement(
          pool,
          sql`UPDATE fake_providers.shipments SET description = '', pdf = '' WHERE reference = ${reference}`,
        );
      }),

    async addTrackingEvent(trackingNo, type) {
      const now = clock.now();
      const assignment =
        type === 'scanned'
          ? sql`scanned_at = coalesce(scanned_at, delivered_at, ${now})`
          : sql`delivered_at = coalesce(delivered_at, ${now})`;
      const shipment = await queryOptionalRow<{ reference: string }>(
        pool,
        sql`
          UPDATE fake_providers.shipments SET ${assignment}
          WHERE tracking_no = ${trackingNo}
          RETURNING reference
        `,
      );

      if (shipment) {
        await emitWebhook({ subject: 'shipment', ...shipment });
      }

      return shipment !== undefined;
    },

    listShipments: () =>
      queryRows(
        pool,
        sql`SELECT ${SUMMARY_COLUMNS} FROM fake_providers.shipments ORDER BY tracking_no DESC`,
      ),
  };
}
