import type { SearchFilters } from '../modules/taxonomy/searchFilters.ts';

export interface QueryInterpretation {
  filters: SearchFilters;
  /** Item type values that may suit a vague request, best first. Never a hard filter. */
  suggestedItemTypes: string[];
}

/** Turns a request in everyday words into search filters. */
export interface QueryInterpreter {
  interpretQuery(text: string): Promise<QueryInterpretation>;
  close(): Promise<void>;
}
