import {
  CONDITIONS,
  type Condition,
} from '../../modules/taxonomy/vocabulary.ts';

export interface ConditionExtraction {
  conditions: Condition[];
  /** The text with a clause separator in place of each condition expression. */
  remainingText: string;
}

const CONDITION_WORD = '(?:condition|cond|nick|shape)';

/** Each pattern names the worst acceptable condition. The first match consumes its words. */
const CONDITION_RULES: [string, Condition][] = [
  ['(?:brand )?new,? (?:without|w/o|no) (?:the )?tags?|b?nwot', 'like_new'],
  [
    '(?:(?:brand )?new,? )?(?:still )?(?:with|w/|has|have) (?:the |its )?(?:tags?|labels)(?: still)?(?: on| attached)?|(?:tags?|labels) (?:still )?(?:on|attached)|(?:brand )?new in (?:the )?box|still tagged|b?nwt|b?nib',
    'new_with_tags',
  ],
  [
    `(?:like|as good as|good as|as|nearly|almost|practically|brand)[ -]new(?! look| balance)(?: ${CONDITION_WORD})?|(?:never|barely|hardly|rarely|not)(?: been| ever)? (?:worn|used)|unworn|unused|(?:only )?worn (?:only )?(?:once|twice)|(?:excellent|perfect|mint|new|top) ${CONDITION_WORD}|(?:pristine|immaculate)(?: ${CONDITION_WORD})?|euc`,
    'like_new',
  ],
  [
    `(?:very |really )?(?:good|great|decent|nice)(?: used)? ${CONDITION_WORD}|(?:gently|lightly) (?:worn|used)|vgc|v?guc`,
    'good',
  ],
  [
    `(?:fair|ok|okay|acceptable|satisfactory) ${CONDITION_WORD}|well[ -](?:worn|loved)`,
    'fair',
  ],
  // "I need a new coat" does not ask for an unworn one, but "coat, new" does.
  [
    String.raw`(?<=(?:[,;]|must be|has to be|needs to be)\s*)new(?=\s*(?:$|[,;.]|only|please|or\b))|(?<!something |anything )new(?=\s*(?:$|[,;.]|only\b))`,
    'like_new',
  ],
];

const CONDITION_PATTERNS = CONDITION_RULES.map(
  ([source, condition]) =>
    [
      new RegExp(String.raw`\b(?:in )?(?:${source})\b`, 'gi'),
      condition,
    ] as const,
);

const INDIFFERENCE_PATTERN =
  /(?:n'?t|not) (?:have|need) to be\s*$|(?:n'?t need|not necessarily)\s*$/i;

/** A buyer who accepts one condition also accepts every better one. */
export function extractConditions(text: string): ConditionExtraction {
  let conditionCount = 0;
  let remainingText = text;

  for (const [pattern, condition] of CONDITION_PATTERNS) {
    remainingText = remainingText.replace(
      pattern,
      (_, offset: number, source: string) => {
        if (!INDIFFERENCE_PATTERN.test(source.slice(0, offset))) {
          conditionCount = Math.max(
            conditionCount,
            CONDITIONS.indexOf(condition) + 1,
          );
        }
        return ' ; ';
      },
    );
  }

  return { conditions: CONDITIONS.slice(0, conditionCount), remainingText };
}
