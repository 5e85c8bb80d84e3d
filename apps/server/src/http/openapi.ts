import swagger from '@fastify/swagger';
import { bytes, type Endpoint, refusalBody, type Schema } from '@food-basket/api';
import type { FastifyInstance, FastifySchema } from 'fastify';

const FILE = { type: 'string', contentMediaType: 'application/octet-stream' };

/** Register it before the endpoints, which it describes. */
export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Food Basket Ordering', version: '1' },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    transform({ url, route }) {
      const { name, endpoint } = (route.config ?? {}) as { name: string; endpoint?: Endpoint };
      return { url, schema: endpoint ? describe(name, endpoint) : { hide: true } };
    },
  });
  app.get('/openapi.json', async () => app.swagger());
}

function describe(name: string, endpoint: Endpoint): FastifySchema {
  return {
    operationId: name,
    summary: endpoint.summary,
    tags: [endpoint.access],
    security: endpoint.access === 'anyone' ? [] : [{ token: [] }],
    ...(endpoint.query && { querystring: toJsonSchema(endpoint.query) }),
    ...(endpoint.body && { body: toJsonSchema(endpoint.body) }),
    ...(endpoint.body === bytes && { consumes: ['application/octet-stream'] }),
    ...(endpoint.method !== 'GET' && {
      headers: { type: 'object', properties: { 'Idempotency-Key': { type: 'string' } } },
    }),
    response: { 200: toJsonSchema(endpoint.answer), default: toJsonSchema(refusalBody) },
  };
}

function toJsonSchema(schema: Schema<unknown>) {
  return schema === bytes
    ? FILE
    : schema['~standard'].jsonSchema.input({ target: 'draft-2020-12' });
}
