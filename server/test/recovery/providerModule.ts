import { createDevDependencies } from '../../dev/devDependencies.ts';
import { loadConfig } from '../../src/config.ts';

// The production entry point loads the fakes from here, through PROVIDER_MODULE.
const { providers } = createDevDependencies(loadConfig(process.env));
providers.setWebhookMode('missing');

export default providers;
