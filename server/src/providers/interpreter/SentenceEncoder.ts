export interface EncoderRequest {
  id: number;
  text: string;
}

export type EncoderResponse =
  | { type: 'ready' }
  | { type: 'similarities'; id: number; similarities: number[] };

export interface SentenceEncoder {
  /** Loads the model if needed. Resolves once it is ready or has failed. */
  start(): Promise<void>;
  /**
   * Returns the cosine similarity of `text` to each key of `itemTypeUses.json`, in order,
   * or undefined when the encoder is loading, overloaded, too slow or has failed.
   */
  getSimilarities(text: string): Promise<number[] | undefined>;
  close(): Promise<void>;
}
