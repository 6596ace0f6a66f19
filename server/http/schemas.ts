/** Lets Fastify validate with valibot, and describe the same schemas in OpenAPI. */
import type { SwaggerTransform } from '@fastify/swagger';
import { toJsonSchema } from '@valibot/to-json-schema';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  FastifySchemaCompiler,
  FastifyTypeProvider,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import * as v from 'valibot';
import { Id } from '../../protocol/fields';
import { RefusalBody } from '../../protocol/http';
import { Refusal } from '../Refusal';

export interface ValibotTypes extends FastifyTypeProvider {
  validator: this['schema'] extends v.GenericSchema ? v.InferOutput<this['schema']> : unknown;
  serializer: this['schema'] extends v.GenericSchema ? v.InferOutput<this['schema']> : unknown;
}

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ValibotTypes
>;

export const ById = v.object({ id: Id });

export const NO_BODY = { 204: v.null() };

export const validatorFor: FastifySchemaCompiler<v.GenericSchema> =
  ({ schema, httpPart }) =>
  data => {
    const parsed = v.safeParse(schema, data, { abortEarly: true });
    if (parsed.success) {
      return { value: parsed.output };
    }
    const [issue] = parsed.issues;
    const where = v.getDotPath(issue) ?? httpPart;
    return { error: new Refusal('invalid_request', `${where}: ${issue.message}`) };
  };

// Rules that JSON Schema cannot express, such as counting graphemes, are left to the docs.
const convert = (schema: unknown): unknown =>
  toJsonSchema(schema as v.GenericSchema, { errorMode: 'ignore', target: 'openapi-3.0' });

const convertEach = (schemas: object): object =>
  Object.fromEntries(
    Object.entries(schemas)
      .filter(([, schema]) => schema)
      .map(([name, schema]) => [name, convert(schema)]),
  );

/** The success of a route that answers with a file and not with JSON. */
const fileOf = (type: string): object => ({
  200: { content: { [type]: { schema: { type: 'string', format: 'binary' } } } },
});

export const describeRoute: SwaggerTransform = ({ schema = {}, url, route }) => {
  const { body, params, querystring, response, produces = [], ...prose } = schema;
  return {
    url,
    schema: {
      ...prose,
      ...convertEach({ body, params, querystring }),
      response: {
        ...convertEach({ ...(response as object), default: RefusalBody }),
        ...(produces[0] && fileOf(produces[0])),
        // Swagger's own way to say that there is no body.
        ...(Object.hasOwn(response ?? {}, 204) && { 204: { type: 'null' } }),
      },
      security: route.config?.public ? [] : [{ session: [] }],
    },
  };
};
