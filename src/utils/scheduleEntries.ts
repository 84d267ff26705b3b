import { addMinutes } from 'date-fns';
import type { Schema } from '../services/apiTypes';
import type { Tone } from '../theme/colors';
import { getLocalDate } from './dates';

type ScheduleEntry = Schema<'ScheduleEntry'>;

const TONE_BY_STATUS = {
  cancelled: 'danger',
  absent_notified: 'warning',
  attended: 'success',
  no_show: 'warning',
  makeup: 'primary',
} satisfies Record<string, Tone>;

/** Null for an ordinary booking, which needs no label. */
export function getEntryStatus({ isCancelled, state }: ScheduleEntry) {
  const name = isCancelled ? 'cancelled' : state;
  return name === 'booked' ? null : ({ name, tone: TONE_BY_STATUS[name] } as const);
}

export function isStudentExpected({ isCancelled, state }: ScheduleEntry): boolean {
  return !isCancelled && state !== 'absent_notified';
}

export function hasEnded({ startsAt, durationMin }: ScheduleEntry, now: Date): boolean {
  return addMinutes(startsAt, durationMin) <= now;
}

export function listEntryStudents(entries: ScheduleEntry[]): ScheduleEntry['student'][] {
  const studentsById = new Map(entries.map(({ student }) => [student.id, student]));
  return [...studentsById.values()].sort((first, second) => first.colorIndex - second.colorIndex);
}

/** The keys are local dates, in the order of `entries`. */
export type EntriesByDate = ReadonlyMap<string, ScheduleEntry[]>;

export function groupEntriesByDate<Entry extends { startsAt: string }>(
  entries: Entry[],
  timezone: string,
): ReadonlyMap<string, Entry[]> {
  const entriesByDate = new Map<string, Entry[]>();
  for (const entry of entries) {
    const date = getLocalDate(entry.startsAt, timezone);
    entriesByDate.set(date, [...(entriesByDate.get(date) ?? []), entry]);
  }
  return entriesByDate;
}
