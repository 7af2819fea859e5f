import swagger from '@fastify/swagger';
import { ENTITIES, ENTITY_NAMES, errorReplySchema, writeSchema } from '@lahira/domain';
import Fastify from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import { z } from 'zod';
import { version } from '../../package.json';
import type { Context } from '../context';
import { routes } from '../routes';

const NAMED_SCHEMAS: [string, z.ZodType][] = [
  ['error', errorReplySchema],
  ['write', writeSchema],
  ...ENTITY_NAMES.map((entity): [string, z.ZodType] => [
    `${entity}Fields`,
    ENTITIES[entity].schema,
  ]),
];

/** The OpenAPI document, made from the schemas that the routes check requests with. */
export async function describeApi(): Promise<object> {
  const schemas = NAMED_SCHEMAS.map(([name, schema]) => [
    name,
    z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }),
  ]);
  const server = Fastify()
    .setValidatorCompiler(validatorCompiler)
    .setSerializerCompiler(serializerCompiler);
  await server.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Lahira', version },
      security: [{ accessToken: [] }],
      components: {
        securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } },
        schemas: Object.fromEntries(schemas),
      },
    },
  });
  // No handler runs, so the routes need no database.
  await server.register(routes, {} as Context);
  await server.ready();
  return server.swagger();
}
