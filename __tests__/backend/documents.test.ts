import { spawnSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { REFUSALS } from '../../protocol/http';
import { startWorld, tempFolder } from './support/world';

const doc = readFileSync(join(__dirname, '../../docs/api.md'), 'utf8').replace(/ +/g, ' ');

let openApi;
beforeEach(async () => {
  const world = await startWorld({ prefix: '/api' });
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

test('OpenAPI gives every route an id, a summary, a success and the shape of a refusal', () => {
  expect(openApi.openapi).toMatch(/^3\.0/);
  for (const { route, operationId, summary, responses } of operations()) {
    const success = Object.keys(responses).some(status => status.startsWith('2'));
    expect([route, !!operationId, !!summary, success]).toEqual([route, true, true, true]);
    expect(schemaOf(responses['4XX']).required).toEqual(['code', 'message']);
  }
});

test('OpenAPI is made from the schemas that validate', () => {
  const { requestBody, security, responses } = openApi.paths['/devices/{id}/settings'].put;
  const range = { type: 'integer', minimum: 1, maximum: 5 };
  expect(schemaOf(requestBody).properties.talkativeness).toEqual({ ...range, nullable: true });
  expect(schemaOf(responses[200]).required).toContain('updatedAt');
  expect(security).toEqual([{ session: [] }]);
  expect(openApi.paths['/session'].post.security).toEqual([]);
  expect(openApi.paths['/session'].delete.responses[204].content).toBeUndefined();
  const image = openApi.paths['/firmware/{id}/image'].get;
  expect(Object.keys(image.responses[200].content)).toEqual(['application/octet-stream']);
  expect(image.security).toEqual([{ downloadToken: [] }]);
  const headers = openApi.paths['/support'].post.parameters.map(({ name }) => name);
  expect(headers).toEqual(['Request-Id', 'Request-Number']);
  expect(openApi.servers).toEqual([{ url: '/api' }]);
  expect(openApi.paths['/devices/{id}/key'].get.operationId).toBe('getDevicesByIdKey');
});

test('OpenAPI passes a strict linter', () => {
  const file = join(tempFolder(), 'openapi.json');
  writeFileSync(file, JSON.stringify(openApi));
  // The project has no licence to name.
  const rules = ['--extends=recommended-strict', '--skip-rule=info-license'];
  const { status, stdout } = spawnSync(
    process.execPath,
    [require.resolve('@redocly/cli/bin/cli.js'), 'lint', file, '--format=stylish', ...rules],
    { env: { REDOCLY_TELEMETRY: 'off', REDOCLY_SUPPRESS_UPDATE_NOTICE: 'true' }, encoding: 'utf8' },
  );
  expect({ status, stdout }).toEqual({ status: 0, stdout: '' });
});

test('docs/api.md lists every route and every refusal', () => {
  const wanted = [
    ...operations().map(({ route }) => `| \`${route}\` |`),
    ...Object.entries(REFUSALS).map(([code, [status]]) => `| ${status} | \`${code}\` |`),
  ];
  expect(wanted.filter(row => !doc.includes(row))).toEqual([]);
});
