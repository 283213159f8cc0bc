import type { App } from '../../src/module.ts';
import type { DevContext } from '../devDependencies.ts';

export function registerProviderRoutes(_app: App, _context: DevContext): void {}
