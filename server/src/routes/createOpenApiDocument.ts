import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
  type ZodOpenApiResponsesObject,
} from 'zod-openapi';
import { type Access, MEMBERSHIP_HEADER } from '../middleware/authenticateRequest.js';
import { STATUS_BY_ERROR_CODE } from '../models/errorCodes.js';
import { errorSchema } from '../models/schemas/common.js';
import { socketEventSchemas } from '../models/schemas/socketEvents.js';
import type { Route } from './defineRoute.js';
import { routesByTag } from './routeList.js';

const SECURITY_BY_ACCESS: Record<Access, Record<string, string[]>[]> = {
  public: [],
  user: [{ accessToken: [] }],
  member: [{ accessToken: [], membershipId: [] }],
  holder: [{ accessToken: [], membershipId: [] }],
  staff: [{ staffKey: [] }],
};

const toJsonContent = <Schema>(schema: Schema) => ({ 'application/json': { schema } });

function describeResponses({ response, errors = [] }: Route): ZodOpenApiResponsesObject {
  const errorList = errors.map((code) => `\`${code}\` (${STATUS_BY_ERROR_CODE[code]})`).join(', ');
  return {
    ...(response
      ? { 200: { description: 'Success', content: toJsonContent(response) } }
      : { 204: { description: 'Success' } }),
    default: {
      description: errorList ? `Error, including ${errorList}` : 'Error',
      content: toJsonContent(errorSchema),
    },
  };
}

function describeOperation(route: Route, tag: string): ZodOpenApiOperationObject {
  const { operationId, summary, access, params, query, body } = route;
  return {
    operationId,
    summary,
    tags: [tag],
    security: SECURITY_BY_ACCESS[access],
    'x-access': access,
    requestParams: { ...(params && { path: params }), ...(query && { query }) },
    ...(body && { requestBody: { required: true, content: toJsonContent(body) } }),
    responses: describeResponses(route),
  };
}

export function createOpenApiDocument() {
  const paths: ZodOpenApiPathsObject = {};
  for (const [tag, routes] of Object.entries(routesByTag)) {
    for (const route of routes) {
      paths[route.path] = { ...paths[route.path], [route.method]: describeOperation(route, tag) };
    }
  }
  const standaloneSchemas = Object.values(socketEventSchemas);

  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Lapwing API', version: '1' },
    paths,
    components: {
      schemas: Object.fromEntries(
        standaloneSchemas.map((schema) => [String(schema.meta()?.id), schema]),
      ),
      securitySchemes: {
        accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' },
        membershipId: { type: 'apiKey', in: 'header', name: MEMBERSHIP_HEADER },
        staffKey: { type: 'http', scheme: 'bearer' },
      },
    },
  });
}
