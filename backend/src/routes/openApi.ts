import type { Endpoint } from '@cma/core/api/endpoint.ts';
import { errorReply } from '@cma/core/api/errors.ts';
import { Router } from 'express';
import swaggerUi from 'swagger-ui-express';
import type { z } from 'zod';
import { createDocument, type ZodOpenApiOperationObject, type ZodOpenApiPathsObject } from 'zod-openapi';
import backend from '../../package.json' with { type: 'json' };
import { ALL_ROUTES } from './allRoutes.ts';

const TITLE = 'CMA Planner API';

const json = (schema: z.ZodType) => ({ 'application/json': { schema } });

const operationFor = (endpoint: Endpoint): ZodOpenApiOperationObject => ({
  summary: endpoint.summary,
  ...(endpoint.access === 'student' && { description: 'For a student who has been through onboarding.' }),
  tags: endpoint.path.split('/').slice(1, 2),
  security: endpoint.access === 'public' ? [] : [{ token: [] }],
  requestParams: {
    ...(endpoint.params && { path: endpoint.params }),
    ...(endpoint.query && { query: endpoint.query }),
  },
  ...(endpoint.body && {
    requestBody: { required: !endpoint.body.safeParse(undefined).success, content: json(endpoint.body) },
  }),
  responses: {
    [endpoint.status ?? 200]: { description: 'Success', content: json(endpoint.reply) },
    default: { description: 'A refusal or a failure', content: json(errorReply) },
  },
});

const paths: ZodOpenApiPathsObject = {};
for (const { endpoint } of ALL_ROUTES) {
  const path = endpoint.path.replace(/:(\w+)/g, '{$1}');
  paths[path] = { ...paths[path], [endpoint.method.toLowerCase()]: operationFor(endpoint) };
}

const document = createDocument({
  openapi: '3.1.0',
  info: { title: TITLE, version: backend.version },
  servers: [{ url: '/api' }],
  components: { schemas: { Error: errorReply }, securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
  paths,
});

// Left to itself, the page sends its address to a validator on the internet.
const page = { customSiteTitle: TITLE, swaggerOptions: { validatorUrl: null } };

/** The OpenAPI document, made from the same declarations that validate each call, and a page to browse it. */
export const apiDocs = Router()
  .get('/openapi.json', (_request, response) => void response.json(document))
  .use('/docs', swaggerUi.serve, swaggerUi.setup(document, page));
