import { expect, onTestFinished, test, vi } from 'vitest';
import { findItemType } from '../../../src/modules/taxonomy/vocabulary.ts';
import { createQueryInterpreter } from '../../../src/providers/interpreter/createQueryInterpreter.ts';
import { createSentenceEncoder } from '../../../src/providers/interpreter/createSentenceEncoder.ts';
import itemTypeUses from '../../../src/providers/interpreter/data/itemTypeUses.json' with { type: 'json' };

const MODEL_LOAD_TIMEOUT_MS = 120_000;
const logger = { warn: vi.fn() };

function createUnavailableEncoder() {
  return {
    start: async () => {},
    getSimilarities: vi.fn(async () => undefined),
    close: async () => {},
  };
}

function createInterpreter(encoder) {
  const interpreter = createQueryInterpreter(logger, encoder);
  onTestFinished(() => interpreter.close());
  return interpreter;
}

async function createLoadedInterpreter() {
  const encoder = createSentenceEncoder(logger, {
    timeoutMs: MODEL_LOAD_TIMEOUT_MS,
  });
  await encoder.start();
  return createInterpreter(encoder);
}

test(
  'a winter hike suggests a fleece and a puffer jacket',
  { timeout: MODEL_LOAD_TIMEOUT_MS },
  async () => {
    const interpreter = await createLoadedInterpreter();

    expect(
      await interpreter.interpretQuery('something warm for a winter hike'),
    ).toEqual({
      filters: {},
      suggestedItemTypes: expect.arrayContaining(['fleece', 'puffer_jacket']),
    });
  },
);

test(
  'the encoder matches words that no use contains',
  { timeout: MODEL_LOAD_TIMEOUT_MS },
  async () => {
    const interpreter = await createLoadedInterpreter();

    const { suggestedItemTypes } = await interpreter.interpretQuery(
      'snorkelling and scuba',
    );

    expect(suggestedItemTypes).toContain('swimsuit');
  },
);

test('a request that names its item type does not call the encoder', async () => {
  const encoder = createUnavailableEncoder();

  await createInterpreter(encoder).interpretQuery(
    'a warm coat for winter under £50',
  );

  expect(encoder.getSimilarities).not.toHaveBeenCalled();
});

test('without the encoder a vague request still gets filters and suggestions', async () => {
  const interpreter = createInterpreter(createUnavailableEncoder());

  expect(
    await interpreter.interpretQuery(
      'something warm for a winter hike under £30',
    ),
  ).toEqual({
    filters: { maxPriceMinor: 3000 },
    suggestedItemTypes: expect.arrayContaining(['fleece', 'puffer_jacket']),
  });
});

test('suggestions stay within the requested category', async () => {
  const interpreter = createInterpreter(createUnavailableEncoder());

  const { suggestedItemTypes } = await interpreter.interpretQuery(
    'shoes for a wedding',
  );

  expect(
    new Set(suggestedItemTypes.map(value => findItemType(value).category)),
  ).toEqual(new Set(['shoes']));
});

test('an excluded item type is never suggested', async () => {
  const interpreter = createInterpreter(createUnavailableEncoder());

  const { suggestedItemTypes } = await interpreter.interpretQuery(
    'shoes for a wedding, no heels',
  );

  expect(suggestedItemTypes).not.toContain('heels');
});

test('each use names item types that exist', () => {
  expect(
    Object.values(itemTypeUses)
      .flat()
      .filter(value => !findItemType(value)),
  ).toEqual([]);
});
