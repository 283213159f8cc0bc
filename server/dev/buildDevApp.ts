import { buildApp } from '../src/app.ts';
import type { App } from '../src/module.ts';
import { allowBrowserPreview } from './browserAccess.ts';
import type { DevContext, DevDependencies } from './devDependencies.ts';
import { loadDevState } from './devState.ts';
import { registerControlRoutes } from './routes/controlRoutes.ts';
import { registerProviderRoutes } from './routes/providerRoutes.ts';
import { registerSampleStreamRoutes } from './routes/sampleStreamRoutes.ts';

export interface DevApp {
  app: App;
  context: DevContext;
}

/** The production app on the fakes, plus their hosted pages and the `/dev` routes. */
export async function buildDevApp(
  dependencies: DevDependencies,
): Promise<DevApp> {
  const { app, context: baseContext } = await buildApp(
    dependencies,
    allowBrowserPreview,
  );
  const context: DevContext = Object.assign(baseContext, dependencies);

  context.clock.offsetMs = (await loadDevState(context.pool)).clockOffsetMs;
  await context.providers.attachTo(app);
  registerControlRoutes(app, context);
  registerProviderRoutes(app, context);
  registerSampleStreamRoutes(app, context.sampleStream);

  return { app, context };
}
