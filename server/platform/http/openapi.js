import { z } from 'zod';
import { JSON_TYPE } from './body.js';
import { RefusalShape } from './shapes.js';

const BEARER = { type: 'http', scheme: 'bearer' };
const SECURITY_SCHEMES = { customer: BEARER, feed: BEARER, monitor: BEARER };

export function schemaOf(shape, io) {
  const { $schema, ...schema } = z.toJSONSchema(shape, {
    io,
    unrepresentable: 'any',
    // The format says the same as zod's long pattern for it.
    override: ({ jsonSchema }) => jsonSchema.format && delete jsonSchema.pattern,
  });
  return schema;
}

function parametersOf({ path, query }) {
  const inPath = [...path.matchAll(/:(\w+)/g)].map(([, name]) => ({
    name,
    in: 'path',
    required: true,
    schema: { type: 'string' },
  }));
  const { properties = {}, required = [] } = query ? schemaOf(query, 'input') : {};
  const inQuery = Object.entries(properties).map(([name, schema]) => ({
    name,
    in: 'query',
    required: required.includes(name),
    schema,
  }));
  return [...inPath, ...inQuery];
}

function requestBodyOf({ body, accepts = [JSON_TYPE] }) {
  const schema = schemaOf(body, 'input');
  return { content: Object.fromEntries(accepts.map((type) => [type, { schema }])) };
}

function successOf({ reply, produces, status = 200 }) {
  if (produces) return { [status]: { description: 'Done', content: { [produces]: {} } } };
  if (!reply) return { 204: { description: 'Done' } };
  const content = { [JSON_TYPE]: { schema: schemaOf(reply, 'output') } };
  return { [status]: { description: 'Done', content } };
}

/** The OpenAPI description, made from the same declarations that serve the routes. */
export function describeApi(routes, version) {
  const paths = {};
  for (const route of routes) {
    const operations = (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {});
    operations[route.method] = {
      summary: route.summary,
      'x-access': route.access,
      security: SECURITY_SCHEMES[route.access] ? [{ [route.access]: [] }] : [],
      parameters: parametersOf(route),
      requestBody: route.body && requestBodyOf(route),
      responses: { ...successOf(route), default: { $ref: '#/components/responses/Refusal' } },
    };
  }
  const content = { [JSON_TYPE]: { schema: schemaOf(RefusalShape, 'output') } };
  return {
    openapi: '3.1.0',
    info: { title: 'Aliquot', version },
    paths,
    components: {
      securitySchemes: SECURITY_SCHEMES,
      responses: { Refusal: { description: 'A refusal, with a message fit to show', content } },
    },
  };
}
