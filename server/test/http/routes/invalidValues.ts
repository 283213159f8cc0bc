import fc from 'fast-check';

/** Values of the wrong type, and text that PostgreSQL or a parser treats specially. */
const GENERIC_VALUES = [
  undefined,
  null,
  true,
  -1,
  0.5,
  2 ** 31,
  1e21,
  '',
  ' ',
  '\0',
  '\ud800',
  "'%\\",
  '9'.repeat(19),
  [],
  [null],
  {},
];

const UNDECLARED_PARAMETER = {
  location: 'query',
  keys: ['undeclared'],
  schema: {},
};

/** The values just outside each constraint of `schema`, and some at its far edge. */
function listBoundaryValues(schema) {
  const { minimum, maximum, minLength, maxLength, maxItems, items } = schema;

  return [
    ...(minimum === undefined ? [] : [minimum - 1]),
    ...(maximum === undefined ? [] : [maximum + 1]),
    ...(minLength ? ['a'.repeat(minLength - 1)] : []),
    ...(maxLength ? ['a'.repeat(maxLength + 1), '👗'.repeat(maxLength)] : []),
    ...(maxItems ? [Array(maxItems + 1).fill('1')] : []),
    ...(schema.enum ? ['unknown', 'constructor'] : []),
    ...(schema.format ? ['2027-02-30T25:00:00Z', '2026-12-31T23:59:60Z'] : []),
    ...(schema.pattern ? ['0', '9'.repeat(18)] : []),
    ...(items ? listInvalidValues(items).map(value => [value]) : []),
  ];
}

export function listInvalidValues(schema) {
  return [...GENERIC_VALUES, ...listBoundaryValues(schema)];
}

/** Includes well-formed values that name nothing, such as a forged cursor. */
export function createValueArbitrary(schema) {
  return fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.string({ unit: 'binary' }),
    fc.double(),
    ...(schema.pattern ? [fc.stringMatching(new RegExp(schema.pattern))] : []),
  );
}

function listBodyInputs(schema, keys, body) {
  const properties = Object.entries(schema.properties ?? {});

  return [
    { location: 'body', keys, schema },
    ...properties.flatMap(([name, property]) =>
      listBodyInputs(property, [...keys, name], body?.[name]),
    ),
    ...(body?.[0] && schema.items?.properties
      ? listBodyInputs(schema.items, [...keys, 0], body[0])
      : []),
  ];
}

/** Every place in the operation's request that takes a value. */
export function listInputs(operation, { method, body }) {
  const bodySchema =
    operation.requestBody?.content['application/json']?.schema ?? {};

  return [
    ...(operation.parameters ?? []).map(parameter => ({
      location: parameter.in,
      keys: [parameter.name],
      schema: parameter.schema,
    })),
    ...(method === 'GET'
      ? [UNDECLARED_PARAMETER]
      : listBodyInputs(bodySchema, [], body)),
  ];
}

function replaceMember(container, [key, ...keys], value) {
  if (key === undefined) {
    return value;
  }

  const copy = Array.isArray(container) ? [...container] : { ...container };
  return Object.assign(copy, { [key]: replaceMember(copy[key], keys, value) });
}

function encodeValue(value) {
  const text =
    typeof value === 'object' ? JSON.stringify(value) : String(value);
  return encodeURIComponent(text.toWellFormed());
}

/** Returns the valid `request` with one input set to `value`, or left out if that is undefined. */
export function replaceInput(operation, request, { location, keys }, value) {
  const [path, query = ''] = request.url.split('?');
  const [name] = keys;

  switch (location) {
    case 'path': {
      const index = operation.path.split('/').indexOf(`{${name}}`);
      return {
        ...request,
        url: `${path.split('/').with(index, encodeValue(value)).join('/')}?${query}`,
      };
    }
    case 'query': {
      const pairs = [
        ...query.split('&').filter(pair => !pair.startsWith(`${name}=`)),
        ...[value ?? []].flat().map(member => `${name}=${encodeValue(member)}`),
      ];
      return { ...request, url: `${path}?${pairs.join('&')}` };
    }
    case 'header':
      return {
        ...request,
        headers: value === undefined ? {} : { [name]: encodeValue(value) },
      };
    default:
      return {
        ...request,
        headers: { ...request.headers, 'content-type': 'application/json' },
        body: JSON.stringify(replaceMember(request.body, keys, value)),
      };
  }
}
