/** Describes the routes in OpenAPI, from the schemas that validate them. */
import type { FastifyDynamicSwaggerOptions, SwaggerTransform } from '@fastify/swagger';
import { toJsonSchema, type OverrideSchemaContext } from '@valibot/to-json-schema';
import type { RouteOptions } from 'fastify';
import * as v from 'valibot';
import { version } from '../../package.json';
import { Ack } from '../../protocol/commands';
import {
  RefusalBody,
  REQUEST_ID_HEADER,
  REQUEST_NUMBER_HEADER,
  WriteNumber,
} from '../../protocol/http';
import { Snapshot } from '../../protocol/settings';

type Schemas = Record<string, v.GenericSchema | undefined>;

const { binding: _, revision: __, ...settings } = Snapshot.entries;
/** The robot's own values, which the backend passes on as null if it did not understand them. */
const MAY_BE_NULL = new Set<unknown>([Ack.entries.result, ...Object.values(settings)]);

const WriteHeaders = v.object({
  [REQUEST_ID_HEADER]: v.optional(WriteNumber.entries.id),
  [REQUEST_NUMBER_HEADER]: v.optional(WriteNumber.entries.number),
});

function markNulls({ valibotSchema, jsonSchema }: OverrideSchemaContext): undefined {
  // In OpenAPI 3.0, null is a value only of a type that says so.
  if (valibotSchema.type === 'null') {
    Object.assign(jsonSchema, { type: 'object', nullable: true });
  }
  const { entries = {} } = valibotSchema as { entries?: Schemas };
  for (const [key, entry] of Object.entries(entries)) {
    if (MAY_BE_NULL.has(entry)) {
      Object.assign(jsonSchema.properties?.[key] ?? {}, { nullable: true });
    }
  }
}

// Rules that JSON Schema cannot express, such as counting graphemes, are left to the docs.
const convertEach = (schemas: Schemas): object =>
  Object.fromEntries(
    Object.entries(schemas)
      .filter((entry): entry is [string, v.GenericSchema] => !!entry[1])
      .map(([name, schema]) => [
        name,
        toJsonSchema(schema, {
          errorMode: 'ignore',
          target: 'openapi-3.0',
          overrideSchema: markNulls,
        }),
      ]),
  );

/** The success of a route that answers with a file and not with JSON. */
const fileOf = (type: string): object => ({
  content: { [type]: { schema: { type: 'string', format: 'binary' } } },
});

/** `GET /devices/:id/key` gives `getDevicesByIdKey`. */
const operationIdOf = (method: string, path: string): string =>
  method.toLowerCase() +
  path
    .replaceAll(':', 'by-')
    .replace(/[/-](\w)/g, (_match, letter: string) => letter.toUpperCase());

const describeRoute: SwaggerTransform = ({ schema = {}, url, route }) => {
  const { body, params, querystring, response, produces: [fileType] = [], ...prose } = schema;
  const { public: isPublic, numbered } = route.config ?? {};
  const replies: Schemas = { ...(response as Schemas), '4xx': RefusalBody, '5xx': RefusalBody };
  const headers = numbered && WriteHeaders;
  return {
    url,
    schema: {
      operationId: operationIdOf(
        `${route.method}`,
        (route as RouteOptions & { routePath: string }).routePath,
      ),
      security: isPublic ? [] : [{ session: [] }],
      ...prose,
      ...convertEach({ body, params, querystring, headers } as Schemas),
      response: {
        ...convertEach(replies),
        ...(fileType && { 200: fileOf(fileType) }),
        ...(fileType === 'application/octet-stream' && { 206: fileOf(fileType) }),
        // Swagger's own way to say that there is no body.
        ...(replies[204] && { 204: { type: 'null' } }),
      },
    },
  };
};

export const openApiOptions = (prefix: string): FastifyDynamicSwaggerOptions => ({
  transform: describeRoute,
  openapi: {
    info: { title: 'Smart Companion', version },
    servers: [{ url: prefix || '/' }],
    components: {
      securitySchemes: {
        session: { type: 'http', scheme: 'bearer', description: 'From `POST /session`' },
        downloadToken: { type: 'http', scheme: 'bearer', description: "A robot's, for one job" },
      },
    },
  },
});
