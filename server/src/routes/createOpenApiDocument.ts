import { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
  type ZodOpenApiResponsesObject,
} from 'zod-openapi';
import { type Access, MEMBERSHIP_HEADER } from '../middleware/authenticateRequest.js';
import { STATUS_BY_ERROR_CODE } from '../models/errorCodes.js';
import { errorSchema } from '../models/schemas/common.js';
import { newMessageSchema } from '../models/schemas/messages.js';
import { notificationTargetSchema } from '../models/schemas/notifications.js';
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

const binarySchema = z.string().meta({ format: 'binary' });

function describeRequestContent({ body, upload }: Route) {
  if (!upload) {
    return body && toJsonContent(body);
  }
  const schema = z.object({
    ...(body instanceof z.ZodObject && body.shape),
    [upload.fieldName]: binarySchema.describe(`At most ${upload.maxBytes} bytes`),
  });
  return { 'multipart/form-data': { schema } };
}

function describeResponseContent({ response, downloadType }: Route) {
  return downloadType
    ? { [downloadType]: { schema: binarySchema } }
    : response && toJsonContent(response);
}

function describeResponses(route: Route): ZodOpenApiResponsesObject {
  const { errors = [] } = route;
  const content = describeResponseContent(route);
  const errorList = errors.map((code) => `\`${code}\` (${STATUS_BY_ERROR_CODE[code]})`).join(', ');
  return {
    ...(content
      ? { 200: { description: 'Success', content } }
      : { 204: { description: 'Success' } }),
    default: {
      description: errorList ? `Error, including ${errorList}` : 'Error',
      content: toJsonContent(errorSchema),
    },
  };
}

function describeOperation(route: Route, tag: string): ZodOpenApiOperationObject {
  const { operationId, summary, access, params, query } = route;
  const content = describeRequestContent(route);
  return {
    operationId,
    summary,
    tags: [tag],
    security: SECURITY_BY_ACCESS[access],
    'x-access': access,
    requestParams: { ...(params && { path: params }), ...(query && { query }) },
    ...(content && { requestBody: { required: true, content } }),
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
  const standaloneSchemas = [
    newMessageSchema,
    notificationTargetSchema,
    ...Object.values(socketEventSchemas),
  ];

  return createDocument({
    openapi: '3.1.0',
    info: {
      title: 'Lapwing API',
      version: '1',
      description:
        "A centre's management system calls the operations under `/v1/staff` with its `staffKey`. The others serve the app.",
    },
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
