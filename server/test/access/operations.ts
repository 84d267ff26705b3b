import { readFileSync } from 'node:fs';
import type { Access } from '../../src/middleware/authenticateRequest.js';

export interface JsonSchema {
  $ref?: string;
  anyOf?: JsonSchema[];
  oneOf?: JsonSchema[];
  type?: string;
  format?: string;
  pattern?: string;
  enum?: unknown[];
  const?: unknown;
  default?: unknown;
  minimum?: number;
  maximum?: number;
  maxLength?: number;
  items?: JsonSchema;
  properties?: Record<string, JsonSchema>;
  required?: string[];
}

interface OperationObject {
  operationId: string;
  'x-access': Access;
  parameters?: { name: string; in: string; required?: boolean; schema: JsonSchema }[];
  requestBody?: { content: Record<string, { schema: JsonSchema }> };
}

interface OpenApiDocument {
  paths: Record<string, Record<string, OperationObject>>;
  components: { schemas: Record<string, JsonSchema> };
}

export type Operation = ReturnType<typeof toOperation>;

const document: OpenApiDocument = JSON.parse(
  readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'),
);

/** Follows `$ref`, and reduces a union to its first member. */
export function resolveSchema(schema: JsonSchema): JsonSchema {
  const target = schema.$ref
    ? document.components.schemas[schema.$ref.replace('#/components/schemas/', '')]
    : (schema.anyOf ?? schema.oneOf)?.[0];
  return target ? resolveSchema(target) : schema;
}

function getParameterSchema({ parameters = [] }: OperationObject, location: string): JsonSchema {
  const matches = parameters.filter((parameter) => parameter.in === location);
  return {
    type: 'object',
    properties: Object.fromEntries(matches.map(({ name, schema }) => [name, schema])),
    required: matches.filter(({ required }) => required).map(({ name }) => name),
  };
}

function toOperation(pathTemplate: string, method: string, operation: OperationObject) {
  const [mediaType, content] = Object.entries(operation.requestBody?.content ?? {})[0] ?? [];
  return {
    operationId: operation.operationId,
    access: operation['x-access'],
    method: method as 'get' | 'post' | 'put' | 'patch' | 'delete',
    pathTemplate,
    mediaType,
    schemas: {
      path: getParameterSchema(operation, 'path'),
      query: getParameterSchema(operation, 'query'),
      ...(content && { body: content.schema }),
    },
  };
}

export const operations = Object.entries(document.paths).flatMap(([pathTemplate, pathItem]) =>
  Object.entries(pathItem).map(([method, item]) => toOperation(pathTemplate, method, item)),
);

export function filterOperations(...accessLevels: Access[]): Operation[] {
  return operations.filter(({ access }) => accessLevels.includes(access));
}
