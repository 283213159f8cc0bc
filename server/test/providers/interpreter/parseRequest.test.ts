import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { parseRequest } from '../../../src/providers/interpreter/parseRequest.ts';

function getFilters(text) {
  return parseRequest(text).filters;
}

test.each([
  [
    'black leather ankle boots size 6 under £40',
    {
      category: ['shoes'],
      itemType: ['ankle_boots'],
      colour: ['black'],
      material: ['leather'],
      size: ['6'],
      maxPriceMinor: 4000,
    },
  ],
  [
    'zara midi dress uk 10, twenty quid max',
    {
      query: 'midi',
      category: ['clothing'],
      itemType: ['dress'],
      brand: ['Zara'],
      size: ['10'],
      maxPriceMinor: 2000,
    },
  ],
  [
    'bnwt nike trainers 5.5 between £25 and £60',
    {
      category: ['shoes'],
      itemType: ['trainers'],
      brand: ['Nike'],
      size: ['5.5'],
      condition: ['new_with_tags'],
      minPriceMinor: 2500,
      maxPriceMinor: 6000,
    },
  ],
  [
    'levis 501 w32 l34',
    {
      query: '501',
      category: ['clothing'],
      itemType: ['jeans'],
      brand: ["Levi's"],
      size: ['W32'],
    },
  ],
  [
    "a jumper that isn't wool, medium",
    {
      category: ['clothing'],
      itemType: ['jumper'],
      size: ['M'],
      excludedMaterial: ['wool'],
    },
  ],
  [
    '90s denim jacket around £30',
    {
      category: ['clothing'],
      itemType: ['jacket'],
      material: ['denim'],
      style: ['90s'],
      minPriceMinor: 2400,
      maxPriceMinor: 3600,
    },
  ],
  ['shoes for the office next week', { category: ['shoes'] }],
  ['something warm for a winter hike', {}],
])('parses %s', (text, expectedFilters) => {
  expect(getFilters(text)).toEqual(expectedFilters);
});

test.each([
  ['boot cut jeans', 'clothing'],
  ['dress shoes', 'shoes'],
  ['bag charm', 'accessories'],
])('the category of %s is %s', (text, category) => {
  expect(getFilters(text).category).toEqual([category]);
});

describe('prices', () => {
  test.each([
    ['under a tenner', undefined, 1000],
    ["don't want to spend more than 15", undefined, 1500],
    ['two hundred and fifty pounds or less', undefined, 25000],
    ['under £1,200.50', undefined, 120050],
    ['no less than £50', 5000, undefined],
    ['£10-20', 1000, 2000],
    ['boots £50ish max', undefined, 5000],
    ['coat max 50ish', undefined, 5000],
    ['jeans about 35 tops', undefined, 3500],
    ['trainers under a ton', undefined, 10000],
    ['shorts sub 10', undefined, 1000],
    ['blazer, happy to pay 30', undefined, 3000],
    ['got 30 to spend on boots', undefined, 3000],
    ['sub zero coat', undefined, undefined],
    ['air max 90', undefined, undefined],
    ['heels under 3 inches', undefined, undefined],
  ])('%s ranges from %s to %s', (text, minimum, maximum) => {
    const { minPriceMinor, maxPriceMinor } = getFilters(text);

    expect([minPriceMinor, maxPriceMinor]).toEqual([minimum, maximum]);
  });
});

describe('sizes', () => {
  test.each([
    ['dress size 10-14', ['10', '12', '14']],
    ['boots size six and a half', ['6.5']],
    ['size 10 max £20', ['10']],
    ['heels in a 4', ['4']],
    ['playsuit s/m', ['S', 'M']],
    ['chinos 34 waist 32 leg', ['W34']],
    ['trousers 32R', ['W32']],
    ['shirt for the office 12', ['12']],
    ['shoes 8 no heels', ['8']],
    ['fleece mens med', ['M']],
    ['hoodie medium xx', ['M']],
    ['dms 5', ['5']],
    ['coat for my 4 year old', ['4 years']],
    ["pyjamas for my son, he's 7", ['7 years']],
    ['trainers for my 6 year old', undefined],
    ['dress for june 12', undefined],
    ['jordan 5', undefined],
    ['a small bag', undefined],
  ])('%s asks for %j', (text, sizes) => {
    expect(getFilters(text).size).toEqual(sizes);
  });
});

describe('size limits', () => {
  test.each([
    ['jeans 24 or above', ['24', '26', '28']],
    ['tops size 26+', ['26', '28']],
    ['shirt xxl and up', ['XXL', '3XL', '4XL']],
    ['jeans w40 and up', ['W40', 'W42', 'W44']],
    ['heels no bigger than a 3', ['2', '2.5', '3']],
    ['dress size 6 or under', ['4', '6']],
    ['boots 6ish', ['6']],
    ['hoodie age 10+', ['10 years']],
  ])('%s asks for %j', (text, sizes) => {
    expect(getFilters(text).size).toEqual(sizes);
  });

  test('a size limit is not a price', () => {
    expect(getFilters('jeans 10 or above').minPriceMinor).toBeUndefined();
  });

  test("a number outside the category's sizes is a price", () => {
    expect(getFilters('bag 20 or above').minPriceMinor).toBe(2000);
  });

  test('a comparison before an amount belongs to the price', () => {
    expect(getFilters('dress size 10 and under £20')).toMatchObject({
      size: ['10'],
      maxPriceMinor: 2000,
    });
  });
});

describe('conditions', () => {
  test('a condition includes every better one', () => {
    expect(getFilters('coat in good condition').condition).toEqual([
      'new_with_tags',
      'like_new',
      'good',
    ]);
  });

  test('"a new coat" sets no condition', () => {
    expect(getFilters('I need a new coat').condition).toBeUndefined();
  });
});

describe('negation', () => {
  test('covers a whole list', () => {
    expect(getFilters('dress, not red, pink or orange').excludedColour).toEqual(
      ['red', 'pink', 'orange'],
    );
  });

  test('covers a list of words outside the vocabulary', () => {
    expect(getFilters('no rips or stains jeans').query).toBeUndefined();
  });

  test.each(["coat, doesn't have to be wool", 'coat not fussed if its wool'])(
    'is not indifference: %s',
    text => {
      expect(getFilters(text)).toEqual({
        category: ['clothing'],
        itemType: ['coat'],
      });
    },
  );

  test('ends at a comma', () => {
    expect(getFilters('not black, blue jeans')).toMatchObject({
      excludedColour: ['black'],
      colour: ['blue'],
    });
  });

  test('of a narrower term does not exclude its item type', () => {
    expect(
      getFilters('shoes but not cowboy boots').excludedItemType,
    ).toBeUndefined();
  });
});

describe('context', () => {
  test('an item that the buyer already owns sets no filter', () => {
    expect(getFilters('a bag to go with my red dress')).toEqual({
      category: ['bags'],
    });
  });

  test('an item that the request is layered over sets no filter', () => {
    expect(getFilters('something to throw over a black dress')).toEqual({});
  });

  test('an item named before the need sets no filter', () => {
    expect(getFilters('got a red dress need shoes')).toEqual({
      category: ['shoes'],
    });
  });

  test('"anyone got" names the requested item', () => {
    expect(getFilters('anyone got a red dress, need it soon').colour).toEqual([
      'red',
    ]);
  });

  test('"ones" asks for the item type that the buyer owns', () => {
    expect(getFilters('I have black boots, want brown ones')).toEqual({
      category: ['shoes'],
      itemType: ['boots'],
      colour: ['brown'],
    });
  });

  test('"one" does not ask for the item that it must match', () => {
    expect(getFilters('need one to go with my jeans')).toEqual({});
  });

  test('an ordinary word after "from" is a brand', () => {
    expect(getFilters('boots from office').brand).toEqual(['Office']);
  });

  test('the wearer sets the department', () => {
    expect(getFilters('a belt for my husband').department).toEqual(['men']);
  });

  test.each([
    ['a coat for my fella', 'men'],
    ['a coat for the missus', 'women'],
  ])('an informal wearer sets the department: %s', (text, department) => {
    expect(getFilters(text).department).toEqual([department]);
  });

  test("a relative's event sets no department", () => {
    expect(
      getFilters("a suit for my sister's wedding").department,
    ).toBeUndefined();
  });
});

describe('keywords', () => {
  test('filler words are not keywords', () => {
    expect(
      getFilters('hiya, looking for a really gorgeous comfy hoodie pls').query,
    ).toBeUndefined();
  });

  test("an item type's function words are not keywords", () => {
    expect(getFilters('over the knee boots').query).toBeUndefined();
  });

  test('"lbd" is a black dress, not a keyword', () => {
    expect(getFilters('lbd')).toEqual(getFilters('black dress'));
  });

  test.each(['coat by rouje', 'black Rouje coat', 'rouje'])(
    'an unknown word that its context marks as a name is a keyword: %s',
    text => {
      expect(getFilters(text).query).toBe('rouje');
    },
  );

  test('an unknown word between a brand and its product is a keyword', () => {
    expect(getFilters('nike zoomx trainers').query).toBe('zoomx');
  });

  test.each(['snazzeh blazer', 'blazer size 10 kthx', 'zara kthx'])(
    'any other unknown word is not a keyword: %s',
    text => {
      expect(getFilters(text).query).toBeUndefined();
    },
  );

  test('slang that is also an uncommon English word is not a keyword', () => {
    expect(getFilters('bonkers shirt').query).toBeUndefined();
  });

  test('a misspelt brand is a brand', () => {
    expect(getFilters('addidas joggers').brand).toEqual(['Adidas']);
  });
});

test('any text has a valid price range', () => {
  const fragment = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 3 }),
    fc.nat().map(String),
    fc.constantFrom('£', 'under ', 'over ', ' to ', 'size ', 'not '),
  );

  fc.assert(
    fc.property(fc.array(fragment), fragments => {
      const { minPriceMinor = 0, maxPriceMinor = 500_000 } = getFilters(
        fragments.join(''),
      );

      expect(minPriceMinor).toBeLessThanOrEqual(maxPriceMinor);
      expect(maxPriceMinor).toBeLessThanOrEqual(500_000);
    }),
  );
});
