const UNAVAILABILITY_CODES = new Set([
  '25P03', // idle_in_transaction_session_timeout
  '53300', // too_many_connections
  '57014', // query_canceled, by the statement timeout
  '57P01', // admin_shutdown
  '57P02', // crash_shutdown
  '57P03', // cannot_connect_now
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
]);

/** pg and its pool give these errors no code. */
const UNAVAILABILITY_MESSAGES = new Set([
  'Client has encountered a connection error and is not queryable',
  'Connection terminated due to connection timeout',
  'Connection terminated unexpectedly',
  'Query read timeout',
  'timeout exceeded when trying to connect',
]);

/** Whether PostgreSQL, or another server that we call, is unreachable or overloaded. */
export function isUnavailabilityError({
  code = '',
  message,
}: NodeJS.ErrnoException): boolean {
  return UNAVAILABILITY_CODES.has(code) || UNAVAILABILITY_MESSAGES.has(message);
}
