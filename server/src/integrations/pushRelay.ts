import { z } from 'zod';
import type { PushToken } from '../models/schemas/notifications.js';

const REQUEST_TIMEOUT_MS = 10_000;

/** The request body of docs/push-relay.md. */
export interface PushRelayRequest {
  id: string;
  title: string;
  body: string;
  data: Record<string, string>;
  devices: PushToken[];
}

const relayResponseSchema = z.object({ invalidTokens: z.array(z.string()) });

export async function postToPushRelay(
  { url, key }: { url: string; key?: string },
  request: PushRelayRequest,
): Promise<z.output<typeof relayResponseSchema>> {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...(key && { Authorization: `Bearer ${key}` }) },
    body: JSON.stringify(request),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  // The response body is optional: the status alone decides whether the job is retried.
  const responseBody: unknown = await response.json().catch(() => null);
  if (!response.ok) {
    throw new Error(`Push relay answered ${response.status} for notification ${request.id}`);
  }
  return relayResponseSchema.safeParse(responseBody).data ?? { invalidTokens: [] };
}
