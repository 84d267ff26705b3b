import type { Request, Response } from 'express';
import { z } from 'zod';
import { secretTokenSchema } from '../../models/schemas/auth.js';
import { parseInput } from '../../models/schemas/parseInput.js';
import { type Page, renderPage } from '../../pages/renderPage.js';

const linkQuerySchema = z.object({ token: secretTokenSchema });

export function getLinkToken(request: Request): string {
  return parseInput(linkQuerySchema, request.query, 'query').token;
}

/** Pages can hold a token or an email address, so no cache may keep them. */
export function sendPage(response: Response, page: Page, status = 200): void {
  response.status(status).set('Cache-Control', 'no-store').send(renderPage(page));
}
