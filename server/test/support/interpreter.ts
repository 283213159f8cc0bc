import { parseRequest } from '../../src/providers/interpreter/parseRequest.ts';

export function getFilters(text: string) {
  return parseRequest(text).filters;
}
