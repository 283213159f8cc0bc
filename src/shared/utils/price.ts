const priceFormat = new Intl.NumberFormat('en-GB', {
  style: 'currency',
  currency: 'GBP',
});

/** "£12.00" */
export function formatPrice(amountMinor: number): string {
  return priceFormat.format(amountMinor / 100);
}

/** "£12" for whole pounds, otherwise "£12.50". */
export function formatShortPrice(amountMinor: number): string {
  return formatPrice(amountMinor).replace(/\.00$/, '');
}

/** "12" or "12.50", for a text field. */
export function formatPriceInput(amountMinor: number): string {
  return formatShortPrice(amountMinor).replace(/[£,]/g, '');
}

export type ParsedPrice =
  | { amountMinor: number; error?: undefined }
  | { amountMinor?: undefined; error: string };

interface PriceRange {
  minPriceMinor?: number;
  maxPriceMinor?: number;
}

/** Pounds, plain or grouped in threes by commas, then pence after a point or a comma. */
const PRICE_PATTERN = /^(\d{1,3}(?:,\d{3})+|\d*)(?:[.,](\d{0,2}))?$/;

function describeInvalidPrice(text: string): string {
  if (text.startsWith('-')) {
    return "An amount can't be negative.";
  }

  return /^[\d,]*\.\d{3,}$/.test(text)
    ? 'Use no more than two digits for the pence.'
    : 'Enter an amount in pounds, like 12 or 12.50.';
}

/** Reads an amount as people type it, without floating-point arithmetic. */
export function parsePrice(
  text: string,
  { minPriceMinor = 0, maxPriceMinor = 100_000_000 }: PriceRange = {},
): ParsedPrice {
  const compactText = text.replace(/[£\s]/g, '');
  const [, pounds = '', pence = ''] = PRICE_PATTERN.exec(compactText) ?? [];

  if (!pounds && !pence) {
    return { error: describeInvalidPrice(compactText) };
  }

  const amountMinor = Number(pounds.replace(/,/g, '') + pence.padEnd(2, '0'));

  if (amountMinor < minPriceMinor) {
    return { error: `The minimum is ${formatShortPrice(minPriceMinor)}.` };
  }

  if (amountMinor > maxPriceMinor) {
    return { error: `The maximum is ${formatShortPrice(maxPriceMinor)}.` };
  }

  return { amountMinor };
}
