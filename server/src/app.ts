import { randomUUID } from 'node:crypto';
import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyBaseLogger } from 'fastify';
import type { Context, Dependencies } from './context.ts';
import {
  registerErrorHandlers,
  sendRoutingError,
} from './http/errorHandlers.ts';
import { registerHealthRoutes } from './http/healthRoutes.ts';
import { registerLifecycleHooks } from './http/lifecycleHooks.ts';
import { OPENAPI_OPTIONS } from './http/openApiOptions.ts';
import { registerRateLimit } from './http/rateLimit.ts';
import { RequestLogController } from './http/requestLog.ts';
import { MAX_BODY_BYTES, registerValidation } from './http/validation.ts';
import type { App } from './module.ts';
import { registerAuthentication } from './modules/auth/authentication.ts';
import { MODULES } from './modules/index.ts';
import { createSocketHub } from './realtime/socketHub.ts';
import { registerSocketRoute } from './realtime/socketRoute.ts';

/** For receiving a request. It exceeds the app's 90-second upload timeout. */
const REQUEST_TIMEOUT_MS = 120_000;

/** The hooks that `registerOuterHooks` adds run before authentication. */
export async function buildApp(
  dependencies: Dependencies,
  registerOuterHooks?: (app: App) => Promise<void>,
): Promise<{ app: App; context: Context }> {
  const context: Context = { ...dependencies, sockets: createSocketHub() };
  const loggerInstance: FastifyBaseLogger = context.logger;
  const app: App = Fastify({
    loggerInstance,
    logController: new RequestLogController(),
    genReqId: () => randomUUID(),
    frameworkErrors: sendRoutingError,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // The pool outlives the listener, so a request on an open connection can be served.
    return503OnClosing: false,
    trustProxy: context.config.TRUSTED_PROXIES ?? false,
  }).withTypeProvider();

  registerLifecycleHooks(app);
  await registerOuterHooks?.(app);
  registerErrorHandlers(app);
  registerValidation(app);
  registerAuthentication(app, context);
  await app.register(helmet);
  await app.register(swagger, OPENAPI_OPTIONS);
  await registerRateLimit(app, context);
  await registerSocketRoute(app, context, MODULES);
  registerHealthRoutes(app, context);

  for (const registerRoutes of MODULES.flatMap(module => module.routes ?? [])) {
    await app.register(async scope => registerRoutes(scope, context));
  }

  return { app, context };
}
