import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { REFUSALS } from '../../protocol/http';
import { startWorld } from './support/world';

const doc = readFileSync(join(__dirname, '../../docs/backend.md'), 'utf8').replace(/ +/g, ' ');

let openApi;
beforeEach(async () => {
  const world = await startWorld();
  openApi = (await world.anonymous('GET', '/openapi.json')).body;
});

const operations = () =>
  Object.entries(openApi.paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, rest]) => ({
      route: `${method.toUpperCase()} ${path}`,
      ...rest,
    })),
  );
const schemaOf = part => part.content['application/json'].schema;

test('OpenAPI gives every route a summary, a success and the shape of a refusal', () => {
  expect(openApi.openapi).toMatch(/^3\.0/);
  for (const { route, summary, responses } of operations()) {
    const success = Object.keys(responses).some(status => status.startsWith('2'));
    expect([route, typeof summary, success]).toEqual([route, 'string', true]);
    expect(schemaOf(responses.default).required).toEqual(['code', 'message']);
  }
});

test('OpenAPI is made from the schemas that validate', () => {
  const { requestBody, security, responses } = openApi.paths['/devices/{id}/settings'].put;
  const range = { type: 'integer', minimum: 1, maximum: 5 };
  expect(schemaOf(requestBody).properties.talkativeness).toEqual(range);
  expect(schemaOf(responses[200]).required).toContain('updatedAt');
  expect(security).toEqual([{ session: [] }]);
  expect(openApi.paths['/session'].post.security).toEqual([]);
  expect(openApi.paths['/session'].delete.responses[204].content).toBeUndefined();
  const { content } = openApi.paths['/firmware/{id}/image'].get.responses[200];
  expect(Object.keys(content)).toEqual(['application/octet-stream']);
});

test('docs/backend.md lists every route and every refusal', () => {
  const wanted = [
    ...operations().map(({ route }) => `| \`${route}\` |`),
    ...Object.entries(REFUSALS).map(([code, [status]]) => `| ${status} | \`${code}\` |`),
  ];
  expect(wanted.filter(row => !doc.includes(row))).toEqual([]);
});
