// A worker thread does not inherit the TypeScript loader, so a server that runs
// from source starts the worker here. The compiled server does not use this file.
import { tsImport } from 'tsx/esm/api';

await tsImport('./encoderWorker.ts', import.meta.url);
