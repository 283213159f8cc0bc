const SMALL_NUMBERS =
  `zero one two three four five six seven eight nine ten eleven
  twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen`.split(
    /\s+/,
  );
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

const DIGIT = `(?:${SMALL_NUMBERS.slice(1, 10).join('|')})`;
const BELOW_HUNDRED = `(?:(?:${TENS.join('|')})(?:[ -]${DIGIT})?|${SMALL_NUMBERS.join('|')})\\b`;
const NUMBER_PATTERN = new RegExp(
  `\\b(?:(?:(?:a|${BELOW_HUNDRED}) )?(?:hundred|thousand)\\b(?: (?:and )?${BELOW_HUNDRED})?|${BELOW_HUNDRED})`,
  'gi',
);

// Here the number is a pronoun or part of a name: "a red one", "two piece".
const NON_NUMERIC_PATTERN =
  /^(?:one\b(?! (?:hundred|thousand|pound|quid))|two[ -]piece)/i;

function parseNumberWords(phrase: string): number {
  return phrase
    .toLowerCase()
    .split(/[ -]/)
    .reduce((total, word) => {
      if (word === 'hundred') {
        return (total || 1) * 100;
      }
      if (word === 'thousand') {
        return (total || 1) * 1000;
      }
      if (TENS.includes(word)) {
        return total + (TENS.indexOf(word) + 2) * 10;
      }
      return total + Math.max(SMALL_NUMBERS.indexOf(word), 0);
    }, 0);
}

/** Rewrites "twenty five" as "25", "a tenner" as "£10" and "1,200" as "1200". */
export function replaceNumberWords(text: string): string {
  return text
    .replace(/\b(?:a )?fiver\b/gi, '£5')
    .replace(/\b(?:a )?tenner\b/gi, '£10')
    .replace(/\ba ton\b(?! of)/gi, '£100')
    .replace(/\ba score\b(?! of)/gi, '£20')
    .replace(/\ba grand\b(?! \w)/gi, '£1000')
    .replace(/\ba (?:pound|quid)\b/gi, '£1')
    .replace(/\ba couple (?:of )?hundred\b/gi, '200')
    .replace(
      NUMBER_PATTERN,
      (phrase: string, offset: number, source: string) =>
        NON_NUMERIC_PATTERN.test(source.slice(offset))
          ? phrase
          : String(parseNumberWords(phrase)),
    )
    .replace(/(?<=\d) (?:and|&) a half\b/gi, '.5')
    .replace(/(?<=\d),(?=\d{3}\b)/g, '')
    .replace(/\b(\d(?:\.\d)?) ?(?:k|grand)\b/gi, (_, amount: string) =>
      String(Math.round(Number(amount) * 1000)),
    );
}
