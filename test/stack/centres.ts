import { randomUUID } from 'node:crypto';
import axios from 'axios';
import type { Schema } from '../../src/services/apiTypes';
import { centreDetails } from '../fixtures/session';
import { createHttpClient } from './createHttpClient';
import type { StackUrls } from './startTestStack';

/** A uniquely named London centre with a 24-hour cutoff and a 30-day make-up window. */
export async function createCentre(urls: StackUrls, overrides: Partial<Schema<'Centre'>> = {}) {
  const code = randomUUID().slice(0, 8).toUpperCase();
  const { data } = await axios.post<{ centre: Schema<'Centre'>; staffKey: string }>(
    `${urls.operatorUrl}/centres`,
    {
      ...centreDetails,
      code,
      name: `Meadow ${code} Leisure Centre`,
      ...overrides,
    },
  );
  const staff = createHttpClient(urls.apiUrl, { Authorization: `Bearer ${data.staffKey}` });
  return { ...data.centre, urls, staff };
}

export type TestCentre = Awaited<ReturnType<typeof createCentre>>;
