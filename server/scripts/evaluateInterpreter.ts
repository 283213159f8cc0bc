// Scores the query interpreter and the listing suggestions on model-labelled data.
// Usage: tsx scripts/evaluateInterpreter.ts [--show-failures]
import { existsSync, readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { pino } from 'pino';
import { deriveAttributes } from '../src/modules/taxonomy/attributes.ts';
import { getBrandKey, getSizeKey } from '../src/modules/taxonomy/keys.ts';
import type { SearchFilters } from '../src/modules/taxonomy/searchFilters.ts';
import { createQueryInterpreter } from '../src/providers/interpreter/createQueryInterpreter.ts';
import { createSentenceEncoder } from '../src/providers/interpreter/createSentenceEncoder.ts';

interface Outcome {
  isCorrect: boolean;
  actual: string;
}

interface Metric {
  name: string;
  fileName: string;
  target: number;
  evaluateExample(text: string, expected: string): Promise<Outcome>;
}

const { values: options } = parseArgs({
  options: { 'show-failures': { type: 'boolean' } },
});
const logger = pino();
const encoder = createSentenceEncoder(logger, { timeoutMs: 30_000 });
const interpreter = createQueryInterpreter(logger, encoder);

/** Formats filters as the data files do: `colour=black,red; size=6`. */
function formatFilters({
  brand,
  excludedBrand,
  size,
  ...filters
}: SearchFilters): string {
  return Object.entries({
    ...filters,
    brand: brand?.map(getBrandKey),
    excludedBrand: excludedBrand?.map(getBrandKey),
    size: size?.map(getSizeKey),
  })
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${String(value)}`)
    .join('; ');
}

function sortFilters(formattedFilters: string): string {
  return formattedFilters
    .split('; ')
    .map(filter =>
      filter.replace(/(?<==).*/, values => values.split(',').sort().join()),
    )
    .sort()
    .join('; ');
}

const METRICS: Metric[] = [
  {
    name: 'All hard filters right',
    fileName: 'specificRequests.tsv',
    target: 0.95,
    async evaluateExample(text, expected): Promise<Outcome> {
      const actual = formatFilters(
        (await interpreter.interpretQuery(text)).filters,
      );
      return {
        isCorrect: sortFilters(actual) === sortFilters(expected),
        actual,
      };
    },
  },
  {
    name: 'Fitting item type in the top three',
    fileName: 'vagueRequests.tsv',
    target: 0.85,
    async evaluateExample(text, expected): Promise<Outcome> {
      const { filters, suggestedItemTypes } =
        await interpreter.interpretQuery(text);
      const itemTypes = suggestedItemTypes.slice(0, 3);
      return {
        isCorrect: expected
          .split(',')
          .some(itemType => itemTypes.includes(itemType)),
        actual: `${itemTypes.join()} ${formatFilters(filters)}`,
      };
    },
  },
  {
    name: 'Category of a listing title',
    fileName: 'listingTitles.tsv',
    target: 0.85,
    async evaluateExample(text, expected): Promise<Outcome> {
      const actual = deriveAttributes(text).category ?? 'none';
      return { isCorrect: actual === expected, actual };
    },
  },
];

function getExamplesUrl(split: string, fileName: string): URL {
  return new URL(`./evaluation/${split}/${fileName}`, import.meta.url);
}

function readExamples(split: string, fileName: string): string[][] {
  const url = getExamplesUrl(split, fileName);
  const [, ...rows] = readFileSync(url, 'utf8').trimEnd().split('\n');
  return rows.map(row => row.split('\t'));
}

async function evaluateMetric(metric: Metric, split: string): Promise<void> {
  const examples = readExamples(split, metric.fileName);
  let correctCount = 0;

  for (const [text = '', expected = ''] of examples) {
    const { isCorrect, actual } = await metric.evaluateExample(text, expected);
    if (isCorrect) {
      correctCount++;
    }

    if (!isCorrect && options['show-failures']) {
      console.log(
        `  ${text}\n    expected ${expected}\n    actual   ${actual}`,
      );
    }
  }

  const accuracy = correctCount / examples.length;
  console.log(
    `${split}: ${metric.name}: ${correctCount}/${examples.length} = ${(accuracy * 100).toFixed(1)}% (target ${metric.target * 100}%)`,
  );
  if (accuracy < metric.target) {
    process.exitCode = 1;
  }
}

await encoder.start();
// --show-failures skips the held-out examples, so that nobody tunes on them.
for (const split of options['show-failures']
  ? ['tuning']
  : ['tuning', 'held-out/random', 'held-out/independent']) {
  for (const metric of METRICS.filter(({ fileName }) =>
    existsSync(getExamplesUrl(split, fileName)),
  )) {
    await evaluateMetric(metric, split);
  }
}
await interpreter.close();
