import { z } from 'zod';
import type { Access, Endpoint } from './endpoint';
import { endpointGroups } from './endpoints';
import { errors } from './errors';
import { clientMessage, LIVE_PATH, serverMessage } from './live';

type JsonSchema = z.core.JSONSchema.BaseSchema;

const WHO: Record<Access, string> = {
  public: 'Open to anyone.',
  optional: 'Open to anyone; a token, if sent, says who is asking.',
  user: 'Needs a token.',
  manager: 'For station managers, at their own stations.',
  admin: 'For administrators.',
};

function jsonSchema(schema: z.ZodType, io: 'input' | 'output'): JsonSchema {
  const { $schema, ...rest } = z.toJSONSchema(schema, { io, unrepresentable: 'any' });
  return rest;
}

const json = (schema: object): object => ({ 'application/json': { schema } });

function parameters(where: string, schema: z.ZodType | undefined): object[] {
  if (!schema) return [];
  const { properties = {}, required = [] } = jsonSchema(schema, 'input');
  return Object.entries(properties).map(([name, property]) => ({
    name,
    in: where,
    required: required.includes(name),
    schema: property,
  }));
}

function requestBody({ body, upload }: Endpoint): object | undefined {
  if (!upload) return body && { content: json(jsonSchema(body, 'input')) };
  const { properties, required = [] } = body ? jsonSchema(body, 'input') : ({} as JsonSchema);
  const file = {
    type: 'string',
    format: 'binary',
    description: `At most ${upload.maxBytes} bytes`,
  };
  const schema = {
    type: 'object',
    properties: { ...properties, file },
    required: [...required, 'file'],
  };
  return { required: true, content: { 'multipart/form-data': { schema } } };
}

function success({ output, produces, creates }: Endpoint): object {
  const content = output ? json(jsonSchema(output, 'output')) : produces && { [produces]: {} };
  if (!content) return { 204: { description: 'Done' } };
  return { [creates ? 201 : 200]: { description: 'Success', content } };
}

function operation(name: string, group: string, endpoint: Endpoint): object {
  const { access, summary } = endpoint;
  return {
    operationId: name,
    tags: [group],
    summary,
    description: WHO[access],
    security: access === 'public' ? [] : [{ token: [] }, ...(access === 'optional' ? [{}] : [])],
    parameters: [
      ...parameters('path', endpoint.params),
      ...parameters('query', endpoint.query),
      ...parameters('header', endpoint.headers),
    ],
    requestBody: requestBody(endpoint),
    responses: {
      ...success(endpoint),
      default: { description: 'A refusal', content: json({ $ref: '#/components/schemas/Error' }) },
    },
  };
}

const errorBody = z.object({
  error: z.object({
    code: z.enum(Object.keys(errors)).describe(
      Object.entries(errors)
        .map(([code, [status, message]]) => `- \`${code}\` (${status}): ${message}`)
        .join('\n'),
    ),
    message: z.string(),
    retryAfterS: z.number().optional(),
  }),
});

/** The whole contract as an OpenAPI 3.1 document. */
export function openApiDocument(version: string): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const [group, endpoints] of Object.entries(endpointGroups)) {
    for (const [name, endpoint] of Object.entries<Endpoint>(endpoints)) {
      const path = (paths[endpoint.path.replace(/:(\w+)/g, '{$1}')] ??= {});
      path[endpoint.method.toLowerCase()] = operation(name, group, endpoint);
    }
  }
  return {
    openapi: '3.1.0',
    info: {
      title: 'En Route API',
      version,
      description:
        'Times are ISO 8601 in UTC, and a point in a query is `lng,lat`. The WebSocket at ' +
        `\`${LIVE_PATH}\` exchanges the \`LiveClientMessage\` and \`LiveServerMessage\` schemas as JSON.`,
    },
    paths,
    components: {
      securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
      schemas: {
        Error: jsonSchema(errorBody, 'output'),
        LiveClientMessage: jsonSchema(clientMessage, 'input'),
        LiveServerMessage: jsonSchema(serverMessage, 'output'),
      },
    },
  };
}
