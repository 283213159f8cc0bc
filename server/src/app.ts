import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyBaseLogger } from 'fastify';
import type { Context, Dependencies } from './context.ts';
import { registerErrorHandlers } from './http/errorHandlers.ts';
import { registerHealthRoute } from './http/healthRoute.ts';
import { OPENAPI_OPTIONS } from './http/openApiOptions.ts';
import { registerRateLimit } from './http/rateLimit.ts';
import { MAX_BODY_BYTES, registerValidation } from './http/validation.ts';
import type { App } from './module.ts';
import { registerAuthentication } from './modules/auth/authentication.ts';
import { MODULES } from './modules/index.ts';
import { createSocketHub } from './realtime/socketHub.ts';
import { registerSocketRoute } from './realtime/socketRoute.ts';

/** The hooks that `registerOuterHooks` adds run before authentication. */
export async function buildApp(
  dependencies: Dependencies,
  registerOuterHooks?: (app: App) => Promise<void>,
): Promise<{ app: App; context: Context }> {
  const context: Context = { ...dependencies, sockets: createSocketHub() };
  const loggerInstance: FastifyBaseLogger = context.logger;
  const app: App = Fastify({
    loggerInstance,
    bodyLimit: MAX_BODY_BYTES,
    trustProxy: context.config.TRUSTED_PROXIES ?? false,
  }).withTypeProvider();

  await registerOuterHooks?.(app);
  registerErrorHandlers(app);
  registerValidation(app);
  registerAuthentication(app, context);
  await app.register(helmet);
  await app.register(swagger, OPENAPI_OPTIONS);
  await registerRateLimit(app, context);
  await registerSocketRoute(app, context, MODULES);
  registerHealthRoute(app, context);

  for (const registerRoutes of MODULES.flatMap(module => module.routes ?? [])) {
    await app.register(async scope => registerRoutes(scope, context));
  }

  return { app, context };
}
