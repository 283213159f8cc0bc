import type { PostalAddress } from '../api/generatedApi';

/** "14 Example Road, Leeds" */
export function formatShortAddress({ line1, city }: PostalAddress): string {
  return `${line1}, ${city}`;
}

/** "14 Example Road, Headingley, Leeds, LS6 1AB" */
export function formatAddress(address: PostalAddress): string {
  const { line1, line2, city, postcode } = address;
  const unbrokenPostcode = postcode.replace(' ', '\u00a0');

  return [line1, line2, city, unbrokenPostcode].filter(Boolean).join(', ');
}
