import type {
  QueryInterpretation,
  QueryInterpreter,
} from '../QueryInterpreter.ts';
import {
  createSentenceEncoder,
  type EncoderLogger,
} from './createSentenceEncoder.ts';
import { parseRequest } from './parseRequest.ts';
import { rankItemTypes } from './rankItemTypes.ts';
import type { SentenceEncoder } from './SentenceEncoder.ts';

// Loading the model takes seconds of CPU time, so the server starts first.
const ENCODER_START_DELAY_MS = 500;

/** Creates the built-in interpreter. It answers at once, while the encoder loads in the background. */
export function createQueryInterpreter(
  logger: EncoderLogger,
  encoder: SentenceEncoder = createSentenceEncoder(logger),
): QueryInterpreter {
  const startTimer = setTimeout(
    () => void encoder.start(),
    ENCODER_START_DELAY_MS,
  ).unref();

  return {
    async interpretQuery(text): Promise<QueryInterpretation> {
      const { filters, vagueText } = parseRequest(text);
      if (vagueText === undefined) {
        return { filters, suggestedItemTypes: [] };
      }

      const similarities = await encoder.getSimilarities(vagueText);
      return {
        filters,
        suggestedItemTypes: rankItemTypes(vagueText, filters, similarities),
      };
    },

    close(): Promise<void> {
      clearTimeout(startTimer);
      return encoder.close();
    },
  };
}
