const POSTCODE_PATTERN = /^([A-Z]{1,2}\d[A-Z\d]?)(\d[A-Z]{2})$/;

/** Returns the postcode as in "LS6 1AB", or undefined when `text` is not a UK postcode. */
export function parsePostcode(text: string): string | undefined {
  const match = POSTCODE_PATTERN.exec(
    text.toUpperCase().replace(/[\s.-]/g, ''),
  );
  return match ? `${match[1]} ${match[2]}` : undefined;
}
