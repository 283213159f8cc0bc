import type { DemoUser } from './demoData';

/** A `list` has every state, a `record` is never empty, and a `static` screen requests nothing. */
type ContentKind = 'list' | 'record' | 'static';

/** The name of a control to press, or a field's label and the text to type into it. */
export type Step = string | RegExp | { field: string; text: string };

export type ScreenRow = [
  name: string,
  contentKind: ContentKind,
  user: DemoUser,
  /** Each `:name` stands for an id from demoData.ts. */
  path: string,
  /** Run after `path` has opened. */
  ...steps: Step[],
];
