import type { FastifyRequest } from 'fastify';
import { type DestinationStream, type Logger, pino } from 'pino';

export function createLogger(
  level: string,
  destination?: DestinationStream,
): Logger {
  return pino(
    {
      level,
      serializers: {
        // A query string can hold a URL signature or a user's search text.
        req: (request: FastifyRequest) => ({
          method: request.method,
          route: request.routeOptions.url,
        }),
      },
      // PostgreSQL errors quote row values, pool errors hold the client,
      // and the multipart parser traces the Authorization header.
      redact: [
        'err.detail',
        'err.where',
        'err.client',
        'busboyOptions.headers',
      ],
    },
    destination,
  );
}
