import { getInstant, getLocalDate } from './calendar.js';
import {
  type DateRange,
  getDateInSameWeek,
  getRollingRange,
  isHoliday,
  isInDateRange,
  listSessionDates,
} from './sessionDates.js';

interface ClassPattern {
  weekday: number;
  startTime: string;
  term: DateRange | null;
}

interface CentreCalendar {
  timezone: string;
  holidays: DateRange[];
  now: Date;
}

interface SessionSlot {
  plannedDate: string;
  startsAt: Date;
}

interface StoredSession extends SessionSlot {
  id: string;
  isMoved: boolean;
  cancelledAt: Date | null;
}

function createSlot(plannedDate: string, pattern: ClassPattern, calendar: CentreCalendar) {
  return { plannedDate, startsAt: getInstant(plannedDate, pattern.startTime, calendar.timezone) };
}

/** Null when the session has to be removed. */
function findSlot(
  session: StoredSession,
  pattern: ClassPattern,
  calendar: CentreCalendar,
): SessionSlot | null {
  const dateInWeek = getDateInSameWeek(session.plannedDate, pattern.weekday);
  const patternSlot = createSlot(dateInWeek, pattern, calendar);
  const slot = session.isMoved || patternSlot.startsAt <= calendar.now ? session : patternSlot;

  const localDate = getLocalDate(slot.startsAt, calendar.timezone);
  const { term } = pattern;
  const isInTerm = !term || [slot.plannedDate, localDate].some((date) => isInDateRange(date, term));
  return isInTerm && !isHoliday(localDate, calendar.holidays) ? slot : null;
}

/**
 * The changes that make `sessions` follow `pattern`. A class has at most one session a week, and a
 * session that has started or is cancelled never changes. `addedSlots` includes past ones.
 */
export function planSessions(
  sessions: StoredSession[],
  pattern: ClassPattern,
  calendar: CentreCalendar,
) {
  const movedSessions: (SessionSlot & { id: string })[] = [];
  const removedIds: string[] = [];
  for (const session of sessions) {
    if (session.cancelledAt || session.startsAt <= calendar.now) {
      continue;
    }
    const slot = findSlot(session, pattern, calendar);
    if (!slot) {
      removedIds.push(session.id);
    } else if (slot.startsAt.getTime() !== session.startsAt.getTime()) {
      movedSessions.push({ id: session.id, ...slot });
    }
  }

  const occupiedDates = new Set(
    sessions
      .filter((session) => !removedIds.includes(session.id))
      .map((session) => getDateInSameWeek(session.plannedDate, pattern.weekday)),
  );
  const range = pattern.term ?? getRollingRange(getLocalDate(calendar.now, calendar.timezone));
  const addedSlots = listSessionDates(pattern.weekday, range, calendar.holidays)
    .filter((date) => !occupiedDates.has(date))
    .map((date) => createSlot(date, pattern, calendar));

  return { addedSlots, movedSessions, removedIds };
}
