import express from 'express';
import swaggerUi from 'swagger-ui-express';
import * as z from 'zod';
import { createDocument } from 'zod-openapi';

const ERROR_REPLY = z
  .object({
    error: z.object({ code: z.string(), message: z.string(), fields: z.record(z.string(), z.string()).optional() }),
  })
  .meta({ id: 'Error' });

const asJson = (schema) => ({ 'application/json': { schema } });

function requestBodyOf({ body, receive }) {
  if (!receive) return body && { content: asJson(body) };
  const file = z.string().meta({ format: 'binary' });
  return { content: { 'multipart/form-data': { schema: z.object({ file, ...body?.shape }) } } };
}

function operationOf(entry) {
  const pathNames = [...entry.path.matchAll(/:(\w+)/g)].map(([, name]) => [name, z.string()]);
  return {
    tags: [entry.section],
    summary: entry.summary,
    description: `Access: ${entry.access}.`,
    security: entry.access === 'public' ? [] : [{ bearer: [] }],
    requestParams: { path: z.object(Object.fromEntries(pathNames)), query: entry.query ?? z.object({}) },
    requestBody: requestBodyOf(entry),
    responses: { '2XX': { description: 'Done' }, '4XX': { description: 'Refused', content: asJson(ERROR_REPLY) } },
  };
}

/** Browsable docs, and `openapi.json`, generated from the schemas that validate requests. */
export function apiDocs(routeTable) {
  const paths = {};
  for (const entry of routeTable) {
    const path = entry.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [entry.method]: operationOf(entry) };
  }
  const document = createDocument({
    openapi: '3.1.0',
    info: { title: 'Trucking Management', version: '1' },
    components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    paths,
  });
  return express
    .Router()
    .get('/openapi.json', (_request, response) => response.json(document))
    .use(swaggerUi.serve, swaggerUi.setup(document, { swaggerOptions: { validatorUrl: null } }));
}
