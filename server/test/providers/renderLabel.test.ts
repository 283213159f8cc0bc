import { extractText } from 'unpdf';
import { expect, test } from 'vitest';
import { ADDRESS } from '../support/addresses.ts';
import { renderLabel } from '../fakes/renderLabel.ts';

async function getLabelText({
  recipient = {},
  sender = {},
  description = 'Dress',
}) {
  const pdf = await renderLabel(
    {
      reference: '7',
      idempotencyKey: 'label-7',
      parcelSize: 'small',
      description,
      recipient: { ...ADDRESS, line2: null, ...recipient },
      sender: { ...ADDRESS, line2: null, ...sender },
    },
    'RH48201937GB',
  );
  const { text } = await extractText(new Uint8Array(pdf), { mergePages: true });

  return text.replace(/\s+/g, ' ');
}

test.each(['Łucja Wiśniewska', 'Tŷ Gwyn', 'Олена'])(
  'the name %s is legible',
  async fullName => {
    expect(await getLabelText({ recipient: { fullName } })).toContain(fullName);
  },
);

test.each(['王 小明', 'प्रिया शर्मा', 'محمد علي'])(
  'the name %s, whose script the font lacks, is marked as not printable',
  async fullName => {
    expect(await getLabelText({ recipient: { fullName } })).toContain(
      'DELIVER TO [not printable] 14 Example Road',
    );
  },
);

test("the label holds the sender's address", async () => {
  const text = await getLabelText({
    sender: { city: 'York', postcode: 'YO1 7HH' },
  });

  expect(text).toContain('Sam Example, 14 Example Road, York, YO1 7HH');
});

test('emoji are left out of the description', async () => {
  expect(await getLabelText({ description: 'Party 👗 dress 🇬🇧' })).toMatch(
    /Party dress ?$/,
  );
});

test('addresses of the maximum length keep their last lines', async () => {
  const line = 'Wmwmwmwmw '.repeat(6).trim();
  const address = {
    fullName: line,
    line1: line,
    line2: line,
    city: `${line.slice(0, 50)}Lastline`,
  };

  const text = await getLabelText({ recipient: address, sender: address });

  expect(text.match(/Lastline,? LS6 1AB/g)).toHaveLength(2);
});
