import { writeFile } from 'node:fs/promises';
import { loadDevConfig } from '../dev/devConfig.ts';
import { createDevDependencies } from '../dev/devDependencies.ts';
import { buildApp } from '../src/app.ts';

interface SchemaNode {
  title?: unknown;
  nullable?: boolean;
  enum?: unknown[];
}

const VALIDATOR_KEYWORDS = ['errorMessage', 'transform'];
const namedSchemas: Record<string, unknown> = {};

/** Moves each schema with a `title` to `namedSchemas`, so that clients get named types. */
function extractNamedSchemas(node: unknown): unknown {
  if (Array.isArray(node)) {
    return node.map(extractNamedSchemas);
  }

  if (typeof node !== 'object' || node === null) {
    return node;
  }

  const copy: SchemaNode = Object.fromEntries(
    Object.entries(node)
      .filter(([key]) => !VALIDATOR_KEYWORDS.includes(key))
      .map(([key, value]) => [key, extractNamedSchemas(value)]),
  );
  const { title, nullable, ...schema } = copy;

  if (typeof title !== 'string') {
    return copy;
  }

  const reference = { $ref: `#/components/schemas/${title}` };
  namedSchemas[title] = {
    ...schema,
    enum: schema.enum?.filter(value => value !== null),
  };

  return nullable ? { nullable, allOf: [reference] } : reference;
}

const config = loadDevConfig({ LOG_LEVEL: 'silent' });
const { app } = await buildApp(createDevDependencies(config));
await app.ready();

const document = app.swagger() as { paths: unknown; components: object };
const paths = extractNamedSchemas(document.paths);
const components = { ...document.components, schemas: namedSchemas };

await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify({ ...document, components, paths }, null, 2)}\n`,
);
