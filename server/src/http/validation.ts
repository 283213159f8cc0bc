import { Ajv, type Options } from 'ajv';
import ajvFormats from 'ajv-formats';
import ajvKeywords from 'ajv-keywords';
import type { App } from '../module.ts';
import { ApiError } from './errors.ts';

export const MAX_BODY_BYTES = 64 * 1024;

function createAjv(options: Options): Ajv {
  const ajv = new Ajv({
    allErrors: true,
    useDefaults: true,
    verbose: true,
    keywords: ['errorMessage'],
    ...options,
  });

  ajvFormats.default(ajv);
  ajvKeywords.default(ajv, 'transform');

  return ajv;
}

/** JSON is never coerced: "1200" is not a price, and null is not "". */
export const jsonAjv = createAjv({
  coerceTypes: false,
  removeAdditional: 'all',
});
const urlAjv = createAjv({ coerceTypes: 'array' });

/** Refuses NUL and unpaired surrogates, which PostgreSQL cannot store. */
export function assertStorableText(input: unknown): void {
  const pendingValues = [input];

  for (const value of pendingValues) {
    if (typeof value === 'object' && value !== null) {
      Object.values(value).forEach(member => pendingValues.push(member));
    } else if (
      typeof value === 'string' &&
      (value.includes('\0') || !value.isWellFormed())
    ) {
      const message =
        "That text has a character we can't save. Please retype it.";
      throw new ApiError(400, 'invalid_character', message);
    }
  }
}

export function registerValidation(app: App): void {
  app.setValidatorCompiler(({ schema, httpPart }) =>
    (httpPart === 'body' ? jsonAjv : urlAjv).compile(schema),
  );

  app.addHook('preValidation', async request => {
    assertStorableText([request.params, request.query, request.body]);
  });
}
