import type { Request, Response } from 'express';
import type { z } from 'zod';
import {
  type Access,
  type ActorByAccess,
  authenticateRequest,
} from '../middleware/authenticateRequest.js';
import { readUpload, type UploadContract } from '../middleware/readUpload.js';
import type { ErrorCode } from '../models/errorCodes.js';
import { parseInput } from '../models/schemas/parseInput.js';
import type { Context } from '../services/context.js';

/** What the OpenAPI file says about a route. */
interface RouteContract {
  operationId: string;
  summary: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In OpenAPI syntax: `/v1/students/{studentId}`. */
  path: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Makes the request multipart: this one file, with `body` as its text fields. */
  upload?: UploadContract;
  /** The media type of a response that is a file. The handler then returns a `Download`. */
  downloadType?: string;
  /** Without it or `downloadType` the route answers 204. Fields that the schema does not name are never sent. */
  response?: z.ZodType;
  /** Codes particular to this route. Those of authentication and validation are implied. */
  errors?: ErrorCode[];
}

export interface Route extends RouteContract {
  handleRequest(context: Context, request: Request, response: Response): Promise<void>;
}

export interface Download {
  content: Buffer | string;
  /** Set it to have browsers save the file. */
  fileName?: string;
}

type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

interface HandlerInput<Contract extends RouteContract> {
  context: Context;
  actor: ActorByAccess[Contract['access']];
  /** The caller's IP address, read through `TRUSTED_PROXY_COUNT` proxies. */
  clientAddress: string;
  params: Parsed<Contract['params']>;
  query: Parsed<Contract['query']>;
  body: Parsed<Contract['body']>;
  file: Contract['upload'] extends UploadContract ? Buffer : undefined;
}

type HandlerResult<Contract extends RouteContract> = Contract['response'] extends z.ZodType
  ? z.input<Contract['response']>
  : Contract['downloadType'] extends string
    ? Download
    : unknown;

/** A phone's HTTP cache must not keep medical notes or billing, so an ETag would have no use. */
function sendJson(response: Response, body: unknown) {
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  response.setHeader('Cache-Control', 'no-store');
  response.end(JSON.stringify(body));
}

function sendDownload(response: Response, mediaType: string, { content, fileName }: Download) {
  if (fileName) {
    response.attachment(fileName);
  }
  // A phone's HTTP cache would keep a receipt or a photo after a sign-out.
  response.type(mediaType).set('Cache-Control', 'no-store').send(content);
}

/** One declaration gives a route its authentication, validation, types and OpenAPI operation. */
export function defineRoute<const Contract extends RouteContract>(
  contract: Contract,
  handler: (input: HandlerInput<Contract>) => Promise<HandlerResult<Contract>>,
): Route {
  return {
    ...contract,
    async handleRequest(context, request, response) {
      const actor = await authenticateRequest(context, request, contract.access);
      const file = contract.upload && (await readUpload(request, response, contract.upload));
      const result = await handler({
        context,
        actor,
        clientAddress: request.ip ?? '',
        params: contract.params && parseInput(contract.params, request.params, 'path'),
        query: contract.query && parseInput(contract.query, request.query, 'query'),
        body: contract.body && parseInput(contract.body, request.body, 'body'),
        file,
      } as HandlerInput<Contract>);

      if (contract.response) {
        sendJson(response, contract.response.parse(result));
      } else if (contract.downloadType) {
        sendDownload(response, contract.downloadType, result as Download);
      } else {
        response.status(204).end();
      }
    },
  };
}
