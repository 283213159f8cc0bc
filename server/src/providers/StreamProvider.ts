/** A question that the media server asks before it accepts a connection. */
export type StreamAccessRequest =
  | { role: 'publisher'; showId: string; streamKey: string }
  | { role: 'relay'; showId: string };

/** Receives each host's WHIP broadcast, and serves it to viewers as HLS. */
export interface StreamProvider {
  getIngestUrl(showId: string): string;
  getPlaybackUrl(showId: string): string;
  /** Returns those of `showIds` whose host is sending video now. */
  filterPublishingShows(showIds: string[]): Promise<string[]>;
  /** Disconnects the publisher, if there is one. */
  stopStream(showId: string): Promise<void>;
  /** Returns undefined for a request that no show would allow. */
  parseAccessRequest(body: unknown): StreamAccessRequest | undefined;
}
