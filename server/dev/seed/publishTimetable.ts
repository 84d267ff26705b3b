import type { StaffPathway, StaffProgram } from '../../src/models/schemas/pathways.js';
import type { StaffClass, StaffSession, StaffTerm } from '../../src/models/schemas/timetable.js';
import { addCalendarDays } from '../../src/rules/calendar.js';
import { classes, type ClassKey } from './classes.js';
import type { Seeder } from './createSeeder.js';
import { getTermName } from './getTermName.js';
import { type ProgramKey, programs } from './pathways.js';

/** Before the first day of term, whichever weekday today is. */
export const ENROLMENT_DAYS_AGO = 60;

const PAST_WEEK_COUNT = 7;
export const REMAINING_WEEK_COUNT = 10;

export function getRequired<Value>(value: Value | null | undefined, description: string): Value {
  if (value === undefined || value === null) {
    throw new Error(`The seed has no ${description}`);
  }
  return value;
}

async function mapValues<Key extends string, Value, Result>(
  record: Record<Key, Value>,
  mapValue: (value: Value, key: string) => Promise<Result>,
) {
  const entries = Object.entries<Value>(record).map(async ([key, value]) => [
    key,
    await mapValue(value, key),
  ]);
  return Object.fromEntries(await Promise.all(entries)) as Record<Key, Result>;
}

/** Publishes every program and class in a term that is part-way through. */
export async function publishTimetable(seeder: Seeder) {
  const { staff } = seeder;
  seeder.setClockDaysAgo(ENROLMENT_DAYS_AGO);
  const term = await staff.put<StaffTerm>('/terms/current', {
    name: getTermName(seeder.getMonday(0)),
    startDate: seeder.getMonday(-PAST_WEEK_COUNT),
    endDate: addCalendarDays(seeder.getMonday(REMAINING_WEEK_COUNT), -1),
  });

  const publishedPrograms = await mapValues(programs, async ({ pathway, ...program }, key) => {
    const { id: pathwayId, levels } = await staff.put<StaffPathway>(`/pathways/${key}`, pathway);
    const { id } = await staff.put<StaffProgram>(`/programs/${key}`, { ...program, pathwayId });
    return { id, levels };
  });

  function getLevel(programKey: ProgramKey, levelName: string) {
    const level = publishedPrograms[programKey].levels.find(({ name }) => name === levelName);
    return getRequired(level, `level "${levelName}" in ${programKey}`);
  }

  const publishedClasses = await mapValues(classes, ({ programKey, levelName, ...input }, key) =>
    staff.put<StaffClass>(`/classes/${key}`, {
      ...input,
      programId: publishedPrograms[programKey].id,
      levelId: getLevel(programKey, levelName).id,
      termId: term.id,
    }),
  );

  async function listSessions(classKey: ClassKey) {
    const path = `/sessions?limit=100&classId=${publishedClasses[classKey].id}`;
    const { items } = await staff.get<{ items: StaffSession[] }>(path);
    const isPast = ({ startsAt }: StaffSession) => new Date(startsAt) <= seeder.now;
    return { past: items.filter(isPast), future: items.filter((session) => !isPast(session)) };
  }

  /** `offset` 0 is the next session, 1 the one after it, and -1 the latest that has started. */
  async function getSession(classKey: ClassKey, offset: number): Promise<StaffSession> {
    const { past, future } = await listSessions(classKey);
    return getRequired((offset < 0 ? past : future).at(offset), `session ${offset} of ${classKey}`);
  }

  return {
    programs: publishedPrograms,
    classes: publishedClasses,
    getLevel,
    listSessions,
    getSession,
  };
}

export type Timetable = Awaited<ReturnType<typeof publishTimetable>>;
