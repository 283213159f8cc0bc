const OFF_APP_PATTERNS: Record<string, RegExp> = {
  link: /https?:\/\/|\bwww\.|\b[a-z0-9-]{2,63}\.(?:com|net|org|co|uk|io|app|ly|link|shop|xyz)\b|\b[a-z]{1,63}\.me\//,
  emailAddress: /[a-z0-9]@[a-z0-9-]{1,63}\.[a-z]{2}/,
  phoneNumber: /(?<![a-z0-9])(?:\+|0)(?:[\s().-]{0,2}\d){9,14}(?![a-z0-9])/,
  // A sort code alone looks like a date, so the account number must follow.
  bankAccount: /\b\d\d[\s-]?\d\d[\s-]?\d\d\D{1,30}\d{8}\b/,
  iban: /\b[a-z]{2}\d\d\s?[a-z]{4}(?:\s?\d){10}/,
  cardNumber: /\b\d{4}(?:[\s-]?\d{4}){3}\b/,
  bankTerms:
    /\b(?:sort\s?code|account (?:number|no)|bank (?:transfer|details)|iban|bacs)\b/,
  otherService:
    /\b(?:pay\s?pal|revolut|monzo|venmo|cash\s?app|western union|whats\s?app|telegram)\b/,
};

/** Whether `text` has a link, contact details, bank details or a payment service's name. */
export function suggestsOffAppPayment(text: string): boolean {
  // Normalising exposes look-alike digits and letters, and invisible separators.
  const normalizedText = text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .toLowerCase();

  return Object.values(OFF_APP_PATTERNS).some(pattern =>
    pattern.test(normalizedText),
  );
}
