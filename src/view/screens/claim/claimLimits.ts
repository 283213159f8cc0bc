export const MAX_STATEMENT_LENGTH = 2000;

export const MAX_EVIDENCE_COUNT = 6;
