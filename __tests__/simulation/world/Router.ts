/**
 * As much of Fastify as the backend's hooks and routes use. Fastify's own requests wait for the
 * real event loop, and starting it takes longer than a whole schedule.
 */
import { sendError } from '../../../server/http/errors';
import { validatorFor } from '../../../server/http/schemas';

export type Request = {
  method: string;
  path: string;
  headers?: Record<string, string>;
  body?: object;
};

/** A status of 0 means that no reply came. */
export type Reply = { status: number; data?: any };

type Hook = (request: any, reply: any) => unknown;
type Route = {
  method: string;
  url: string;
  schema?: Record<string, any>;
  config?: object;
  onRequest?: Hook;
  handler: Hook;
};

class ReplyBuilder {
  statusCode = 200;
  data?: unknown;
  readonly log = { error: ({ err }: { err: unknown }) => Promise.reject(err) };

  constructor(readonly request: object) {}

  code(statusCode: number): this {
    this.statusCode = statusCode;
    return this;
  }

  send(data: unknown): this {
    this.data = data;
    return this;
  }

  header(): this {
    return this;
  }

  type(): this {
    return this;
  }
}

export class Router {
  readonly get = this.adder('GET');
  readonly post = this.adder('POST');
  readonly put = this.adder('PUT');
  readonly patch = this.adder('PATCH');
  readonly delete = this.adder('DELETE');
  private readonly routes: (Route & { pattern: RegExp })[] = [];
  private readonly hooks: Record<string, Hook[]> = {};

  decorateRequest(): void {}

  removeContentTypeParser(): void {}

  addHook(name: string, hook: Hook): void {
    (this.hooks[name] ??= []).push(hook);
  }

  route(route: Route): void {
    const pattern = new RegExp(`^${route.url.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
    this.routes.push({ config: {}, ...route, pattern });
  }

  async handle({ method, path, headers = {}, body }: Request): Promise<Reply> {
    const route = this.routes.find(each => each.method === method && each.pattern.test(path));
    if (!route) {
      throw new Error(`The backend has no route ${method} ${path}`);
    }
    const request: any = {
      method,
      ip: '192.0.2.1',
      headers: Object.fromEntries(
        Object.entries(headers).map(([name, value]) => [name.toLowerCase(), value]),
      ),
      routeOptions: route,
      params: route.pattern.exec(path)?.groups,
      query: {},
      body: body && JSON.parse(JSON.stringify(body)),
    };
    const reply = new ReplyBuilder(request);
    try {
      for (const hook of [...this.hooks.onRequest, route.onRequest]) {
        await hook?.(request, reply);
      }
      if (route.schema?.body) {
        const validate = validatorFor({ ...route, schema: route.schema.body, httpPart: 'body' });
        const { value, error } = validate(request.body) as any;
        request.body = error ? await Promise.reject(error) : value;
      }
      for (const hook of this.hooks.preHandler) {
        await hook(request, reply);
      }
      const data = await route.handler(request, reply);
      if (data !== reply) {
        reply.send(data);
      }
    } catch (error) {
      sendError(error as any, request, reply as any);
    }
    const json = typeof reply.data === 'string' ? reply.data : JSON.stringify(reply.data ?? null);
    return { status: reply.statusCode, data: JSON.parse(json) };
  }

  private adder(method: string): (url: string, options: Omit<Route, 'method' | 'url'>) => void {
    return (url, options) => this.route({ ...options, method, url });
  }
}
