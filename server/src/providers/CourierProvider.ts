import type { PostalAddress } from '../modules/addresses/schemas.ts';
import type { Mutation, Refusal, WebhookSource } from './providerTypes.ts';

export interface LabelRequest extends Mutation {
  parcelSize: 'small' | 'medium' | 'large';
  /** What the parcel holds, such as the item's title. */
  description: string;
  sender: PostalAddress;
  recipient: PostalAddress;
}

export interface Label {
  status: 'created';
  trackingNo: string;
  /** One page of 4 × 6 inches. */
  pdf: Buffer;
}

export interface TrackingEvent {
  type: 'scanned' | 'delivered';
  occurredAt: Date;
}

/** Its `reference` is the order's id. */
export interface Shipment {
  trackingNo: string;
  /** A parcel can be delivered without a scan, and scanned after its label was voided. */
  status: 'created' | 'scanned' | 'delivered' | 'voided';
  /** Oldest first, with at most one event of each type. */
  events: TrackingEvent[];
}

export interface CourierProvider extends WebhookSource {
  /** Returns the same label for every call with one reference. */
  createLabel(request: LabelRequest): Promise<Label | Refusal>;
  getShipment(reference: string): Promise<Shipment | undefined>;
  /**
   * A `scanned` or `delivered` shipment is returned unchanged, and an unknown
   * reference as undefined.
   */
  voidLabel(request: Mutation): Promise<Shipment | undefined>;
  /**
   * Erases the names, addresses and description. Tracking and voiding still
   * work. Also resolves for an unknown reference.
   */
  redactShipment(reference: string): Promise<void>;
}
