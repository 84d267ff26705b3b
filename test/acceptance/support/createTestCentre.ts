import axios from 'axios';
import type { Schema } from '../../../src/services/apiTypes';
import { createCentre } from '../../stack/centres';
import type { StackUrls } from '../../stack/startTestStack';

/** The first step of every acceptance test: a centre of its own on the run's server. */
export async function createTestCentre(overrides: Partial<Schema<'Centre'>> = {}) {
  // The server runs in real time, so fake timers would expire requests before it could answer.
  jest.useRealTimers();
  const { status, data } = await axios.get<StackUrls>(String(process.env.STACK_LAUNCHER_URL), {
    validateStatus: null,
  });
  if (status !== 200) {
    throw new Error(`The test stack did not start: ${String(data)}`);
  }
  return createCentre(data, overrides);
}
