import { ApiError, type FieldErrors } from './errors.ts';

interface SchemaViolation {
  keyword: string;
  instancePath: string;
  params: Record<string, unknown>;
  parentSchema?: Record<string, unknown>;
}

const REQUIRED_MESSAGE = 'Please fill this in.';

function getFieldName({ instancePath, params }: SchemaViolation): string {
  return instancePath.split('/')[1] ?? String(params.missingProperty ?? 'body');
}

function getMessage({
  keyword,
  params,
  parentSchema,
}: SchemaViolation): string {
  if (keyword === 'required') {
    return REQUIRED_MESSAGE;
  }

  if (typeof parentSchema?.errorMessage === 'string') {
    return parentSchema.errorMessage;
  }

  const limit = Number(params.limit).toLocaleString('en-GB');

  switch (keyword) {
    case 'minLength':
      return limit === '1'
        ? REQUIRED_MESSAGE
        : `Use at least ${limit} characters.`;
    case 'maxLength':
      return `Use ${limit} characters or fewer.`;
    case 'minimum':
    case 'minItems':
      return `The minimum is ${limit}.`;
    case 'maximum':
    case 'maxItems':
      return `The limit is ${limit}.`;
    case 'enum':
      return 'Choose one of the options.';
    default:
      return "That doesn't look right.";
  }
}

/** A schema's `errorMessage` replaces the generic message for its value. */
export function createValidationError(violations: SchemaViolation[]): ApiError {
  const fieldErrors: FieldErrors = {};

  for (const violation of violations) {
    fieldErrors[getFieldName(violation)] ??= getMessage(violation);
  }

  const [message = REQUIRED_MESSAGE] = Object.values(fieldErrors);
  return new ApiError(400, 'invalid_request', message, { fieldErrors });
}
