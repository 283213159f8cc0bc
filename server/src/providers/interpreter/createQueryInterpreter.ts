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

/** Creates the built-in interpreter. Its first request starts the encoder in the background. */
export function createQueryInterpreter(
  logger: EncoderLogger,
  encoder: SentenceEncoder = createSentenceEncoder(logger),
): QueryInterpreter {
  return {
    async interpretQuery(text): Promise<QueryInterpretation> {
      void encoder.start();

      const { filters, vagueText } = parseRequest(text);
      if (vagueText === undefined) return { filters, suggestedItemTypes: [] };

      const encoderScores = await encoder.scoreItemTypes(vagueText);
      return {
        filters,
        suggestedItemTypes: rankItemTypes(vagueText, filters, encoderScores),
      };
    },

    close(): Promise<void> {
      return encoder.close();
    },
  };
}
