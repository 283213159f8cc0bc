/** Counts Unicode code points, as the API and the database do. */
export function countCharacters(text: string): number {
  return [...text.trim()].length;
}

/** "1 item" or "1,200 items". */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${count.toLocaleString('en-GB')} ${count === 1 ? singular : plural}`;
}

/** Joins the parts that are present: "Monsoon · UK 12". */
export function joinDetails(
  parts: (string | null | undefined | false)[],
): string {
  return parts.filter(Boolean).join(' · ');
}
