import type { Context } from '../../context.ts';
import { ApiError } from '../../http/errors.ts';
import { getSession } from '../../http/session.ts';
import type { App } from '../../module.ts';
import { findSession } from './sessions.ts';

/** Sets `request.session` from the bearer token and enforces the route's `access`. */
export function registerAuthentication(app: App, context: Context): void {
  app.decorateRequest('session', null);

  app.addHook('onRequest', async request => {
    const token = /^Bearer (\S+)$/i.exec(
      request.headers.authorization ?? '',
    )?.[1];
    const { access } = request.routeOptions.config;

    if (token) {
      request.session = await findSession(context, token);
    }

    if (access === 'public' || request.is404) {
      return;
    }

    const { role } = getSession(request);

    if (access === 'moderator' && role !== 'moderator') {
      throw new ApiError(403, 'moderator_only', 'Only moderators can do that.');
    }
  });
}
