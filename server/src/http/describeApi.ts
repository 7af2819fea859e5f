import swagger, { type SwaggerTransform } from '@fastify/swagger';
import Fastify from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import { version } from '../../package.json';
import type { Context } from '../context';
import { routes } from '../routes';
import { errorResponsesOf } from './documentedErrors';
import { componentSchemas, DOCUMENTED_SCHEMAS } from './documentedSchemas';

const describeRoute: SwaggerTransform = (input) => {
  const route = `${input.route.method} ${input.url}`;
  const schema = { ...input.schema, ...DOCUMENTED_SCHEMAS[route] };
  const response = { ...(schema.response as object), ...errorResponsesOf(route) };
  return jsonSchemaTransform({ ...input, schema: { ...schema, response } });
};

/** The OpenAPI document, made from the schemas that the routes check requests with. */
export async function describeApi(): Promise<object> {
  const server = Fastify()
    .setValidatorCompiler(validatorCompiler)
    .setSerializerCompiler(serializerCompiler);
  await server.register(swagger, {
    transform: describeRoute,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Lahira', version },
      security: [{ accessToken: [] }],
      components: {
        securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } },
        schemas: componentSchemas(),
      },
    },
  });
  // No handler runs, so the routes need no database.
  await server.register(routes, {} as Context);
  await server.ready();
  return server.swagger();
}
