/** Lets Fastify validate with valibot. */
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
