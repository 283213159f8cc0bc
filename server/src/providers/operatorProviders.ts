import { pathToFileURL } from 'node:url';

/** The adapters that the operator supplies. Rehang ships none. */
export interface OperatorProviders {}

/** `modulePath` names a module whose default export is an `OperatorProviders`. */
export async function loadOperatorProviders(
  modulePath: string | undefined,
): Promise<OperatorProviders> {
  if (!modulePath) {
    return {};
  }

  const module = (await import(pathToFileURL(modulePath).href)) as {
    default: OperatorProviders;
  };

  return module.default;
}
