import type { Schema } from '../services/apiTypes';

/** A single lesson is identified by its session, and a term by its class. */
export function getOptionId({ sessionId, classId }: Schema<'BookingOption'>): string {
  return sessionId ?? classId;
}
