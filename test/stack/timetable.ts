import { randomUUID } from 'node:crypto';
import { addHours, addWeeks, format, parseISO } from 'date-fns';
import { formatInTimeZone } from 'date-fns-tz';
import type { EndpointBody } from '../../src/services/apiTypes';
import type { TestCentre } from './centres';

const createPath = () => ({ externalId: randomUUID() });

/** "Swimming", on a pathway of Stage 1 to Stage 3. `level` is Stage 2. */
export async function publishProgram({ staff }: TestCentre) {
  const levels = [1, 2, 3].map((stage) => ({
    externalId: `stage-${stage}`,
    name: `Stage ${stage}`,
    skills: [
      { externalId: 'float', name: 'Float on the back' },
      { externalId: 'glide', name: 'Push and glide' },
    ],
  }));
  const pathway = await staff.request('PUT /v1/staff/pathways/{externalId}', {
    path: createPath(),
    body: { name: 'Learn to Swim', levels },
  });
  const program = await staff.request('PUT /v1/staff/programs/{externalId}', {
    path: createPath(),
    body: { name: 'Swimming', activity: 'swimming', pathwayId: pathway.id },
  });
  const level = pathway.levels[1];
  if (!level) {
    throw new Error(`Pathway ${pathway.id} has no second level`);
  }
  return { ...program, pathway, level };
}

type TestProgram = Awaited<ReturnType<typeof publishProgram>>;

type ClassOptions = Partial<EndpointBody<'PUT /v1/staff/classes/{externalId}'>> & {
  startsInHours?: number;
  sessionCount?: number;
};

/**
 * A weekly class at the program's `level`, in a term of its own. It is placed relative to the
 * present, so that a test gives the same result on any date and at any time of day.
 */
export async function publishClass(
  { staff, timezone }: TestCentre,
  program: TestProgram,
  { startsInHours = 48, sessionCount = 10, ...overrides }: ClassOptions = {},
) {
  const firstStart = addHours(new Date(), startsInHours);
  const startDate = formatInTimeZone(firstStart, timezone, 'yyyy-MM-dd');
  const endDate = format(addWeeks(parseISO(startDate), sessionCount - 1), 'yyyy-MM-dd');
  const term = await staff.request('PUT /v1/staff/terms/{externalId}', {
    path: createPath(),
    body: { name: 'This term', startDate, endDate },
  });
  const classOffering = await staff.request('PUT /v1/staff/classes/{externalId}', {
    path: createPath(),
    body: {
      programId: program.id,
      levelId: program.level.id,
      termId: term.id,
      instructor: 'Priya Nair',
      venue: 'Teaching Pool',
      weekday: Number(formatInTimeZone(firstStart, timezone, 'i')),
      startTime: formatInTimeZone(firstStart, timezone, 'HH:mm'),
      durationMin: 30,
      capacity: 8,
      pricePerSession: '15.00',
      ...overrides,
    },
  });
  const { items: sessions } = await staff.request('GET /v1/staff/sessions', {
    query: { classId: classOffering.id },
  });
  const [firstSession] = sessions;
  if (!firstSession) {
    throw new Error(`Class ${classOffering.id} has no sessions`);
  }
  return { ...classOffering, sessions, firstSession };
}

export type TestClass = Awaited<ReturnType<typeof publishClass>>;
