// Writes the types of the app's API client, from the OpenAPI document that the routes give.
import { writeFileSync } from 'node:fs';
import { compile, type JSONSchema } from 'json-schema-to-typescript';
import { FEATURES } from '../src/cli/api';
import { healthRoutes } from '../src/features/health/routes';
import type { Services } from '../src/features/services';
import { createRouter } from '../src/platform/http/router';

const OUTPUT = new URL('../../app/src/services/routes.generated.ts', import.meta.url);

interface Message {
  content?: Record<string, { schema: JSONSchema } | undefined>;
}

interface Operation {
  parameters?: { name: string; in: string; required?: boolean; schema: JSONSchema }[];
  requestBody?: Message & { required?: boolean };
  responses: Record<string, Message>;
}

interface OpenApi {
  paths: Record<string, Record<string, Operation>>;
  components: object;
}

type Field = [name: string, schema: JSONSchema, required: boolean];

function objectOf(fields: Field[]): JSONSchema {
  return {
    type: 'object',
    properties: Object.fromEntries(fields.map(([name, schema]) => [name, schema])),
    required: fields.filter(([, , required]) => required).map(([name]) => name),
  };
}

const jsonOf = ({ content }: Message): JSONSchema | undefined =>
  content?.['application/json']?.schema;

function callOf({ parameters = [], requestBody }: Operation): JSONSchema {
  const parts = [...new Set(parameters.map((parameter) => parameter.in))].map((place): Field => {
    const fields = parameters
      .filter((parameter) => parameter.in === place)
      .map(({ name, schema, required = false }): Field => [name, schema, required]);
    return [place, objectOf(fields), fields.some(([, , required]) => required)];
  });
  if (requestBody)
    parts.push([
      'body',
      jsonOf(requestBody) ?? { tsType: 'FormData' },
      Boolean(requestBody.required),
    ]);
  return objectOf(parts);
}

function routeOf(operation: Operation): JSONSchema {
  const replies = Object.entries(operation.responses)
    .filter(([status]) => /^[23]/.test(status))
    .map(([, reply]) => jsonOf(reply) ?? { tsType: 'unknown' });
  return objectOf([
    ['call', callOf(operation), true],
    ['reply', { anyOf: replies }, true],
  ]);
}

// No handler runs, so the routes need only the settings that turn the optional ones on.
const services = {
  settings: { OIDC_ISSUER: 'https://issuer.invalid', OIDC_CLIENT_ID: 'app' },
} as Services;
const api = createRouter();
for (const routes of [healthRoutes, ...FEATURES]) api.route('/', routes(services));
const { paths, components } = api.getOpenAPI31Document({
  openapi: '3.1.0',
  info: { title: '', version: '' },
}) as unknown as OpenApi;
const routes = Object.entries(paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]): Field => [
    `${method.toUpperCase()} ${path}`,
    routeOf(operation),
    true,
  ]),
);

writeFileSync(
  OUTPUT,
  await compile({ ...objectOf(routes), components }, 'Routes', {
    bannerComment: '// Written by `npm run route-types`.',
    additionalProperties: false,
    ignoreMinAndMaxItems: true,
    format: false,
  }),
);
