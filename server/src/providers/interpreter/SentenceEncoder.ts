/** Similarity to a text, from 0 to 1, by item type value. */
export type ItemTypeScores = Map<string, number>;

export interface EncoderRequest {
  id: number;
  text: string;
}

export type EncoderResponse =
  { type: 'ready' } | { type: 'scores'; id: number; scores: ItemTypeScores };

export interface SentenceEncoder {
  /** Loads the model if needed. Resolves once it is ready or has failed. */
  start(): Promise<void>;
  /** Resolves to undefined when the encoder is loading, overloaded, too slow or failed. */
  scoreItemTypes(text: string): Promise<ItemTypeScores | undefined>;
  close(): Promise<void>;
}
