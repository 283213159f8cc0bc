import type {
  QueryInterpretation,
  QueryInterpreter,
} from '../../src/providers/QueryInterpreter.ts';

export interface FakeQueryInterpreter extends QueryInterpreter {
  setInterpretation(text: string, interpretation: QueryInterpretation): void;
}

/** Returns the scripted interpretation of a text, or else the text as keywords. */
export function createFakeQueryInterpreter(): FakeQueryInterpreter {
  const interpretations = new Map<string, QueryInterpretation>();

  return {
    setInterpretation(text, interpretation): void {
      interpretations.set(text, interpretation);
    },
    async interpretQuery(text): Promise<QueryInterpretation> {
      return (
        interpretations.get(text) ?? {
          filters: { query: text },
          suggestedItemTypes: [],
        }
      );
    },
    async close(): Promise<void> {},
  };
}
