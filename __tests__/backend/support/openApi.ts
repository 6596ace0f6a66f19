/** Checks replies against the backend's own `/openapi.json`. */
import Ajv from 'ajv';

const ajv = new Ajv({ strict: false, validateFormats: false });
let paths;

/** A reply may also have no field that the description lacks, such as a stray column. */
const closed = (_key, value) =>
  value?.properties && value.type === 'object' ? { ...value, additionalProperties: false } : value;

/** Every backend has the same description, so the first that a test file starts is asked. */
export async function loadDescription(server, prefix) {
  // From another address, so that it counts against no test's rate limit.
  paths ??= JSON.parse(
    (await server.inject({ url: `${prefix}/openapi.json`, remoteAddress: '127.0.0.9' })).body,
    closed,
  ).paths;
}

export function checkReply(method, address, { status, body }) {
  const path = Object.keys(paths ?? {}).find(pattern =>
    new RegExp(`^${pattern.replace(/{\w+}/g, '[^/]+')}(\\?|$)`).test(address),
  );
  const responses = paths?.[path]?.[method.toLowerCase()]?.responses;
  if (!responses) {
    return;
  }
  const described = responses[status] ?? responses[`${Math.floor(status / 100)}XX`];
  const schema = described?.content?.['application/json']?.schema;
  if (!described || (schema && !ajv.validate(schema, body))) {
    const why = described ? ajv.errorsText() : 'the status is not described';
    throw new Error(`OpenAPI is wrong about ${status} from ${method} ${path}: ${why}`);
  }
}
