// The API description, derived from the endpoints' own schemas.
import { INSTALL_ID_HEADER } from '@sydney-transit/shared';
import { z } from 'zod';
import { version } from '../../package.json';
import type { Endpoint } from './endpoint';
import { metaSchema } from '../services/schemas';

const errorSchema = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
});

function jsonContent(schema: z.ZodType, io: 'input' | 'output'): object {
  return { 'application/json': { schema: z.toJSONSchema(schema, { io }) } };
}

function parametersOf(schema: z.ZodType | undefined, place: string): object[] {
  if (!schema) return [];
  const { properties = {}, required = [] } = z.toJSONSchema(schema, {
    io: 'input',
  });
  return Object.entries(properties).map(([name, property]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema: property,
  }));
}

function operationOf(endpoint: Endpoint): object {
  const { summary, open, bearer, params, query, body, data } = endpoint;
  const success = data
    ? {
        200: {
          description: 'Success',
          content: jsonContent(z.object({ data, meta: metaSchema }), 'output'),
        },
      }
    : { 204: { description: 'Done' } };
  return {
    summary,
    security: open ? [] : [{ installId: [], ...(bearer && { pushToken: [] }) }],
    parameters: [
      ...parametersOf(params, 'path'),
      ...parametersOf(query, 'query'),
    ],
    requestBody: body && {
      required: true,
      content: jsonContent(body, 'input'),
    },
    responses: {
      ...success,
      default: {
        description: 'Failure',
        content: jsonContent(errorSchema, 'output'),
      },
    },
  };
}

export function describeApi(endpoints: Endpoint[]): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const endpoint of endpoints) {
    const path = endpoint.path.replace(/:(\w+)/g, '{$1}');
    (paths[path] ??= {})[endpoint.method] = operationOf(endpoint);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Sydney Transit Parking', version },
    paths,
    components: {
      securitySchemes: {
        installId: { type: 'apiKey', in: 'header', name: INSTALL_ID_HEADER },
        pushToken: { type: 'http', scheme: 'bearer' },
      },
    },
  };
}
