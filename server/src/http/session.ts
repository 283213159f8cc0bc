import type { FastifyRequest } from 'fastify';
import { ApiError } from './errors.ts';

export interface Session {
  id: string;
  userId: string;
  role: 'user' | 'moderator';
}

declare module 'fastify' {
  interface FastifyRequest {
    session: Session | null;
  }

  interface FastifyContextConfig {
    /** Who may call the route. The default is any signed-in user. */
    access?: 'public' | 'moderator';
  }
}

export function getSession(request: Pick<FastifyRequest, 'session'>): Session {
  if (!request.session) {
    throw new ApiError(401, 'unauthenticated', 'Please sign in to continue.');
  }

  return request.session;
}

export function getUserId(request: Pick<FastifyRequest, 'session'>): string {
  return getSession(request).userId;
}
