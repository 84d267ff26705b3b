import type { PageQuery } from '../../models/schemas/paging.js';
import type { StaffClass, StaffTerm } from '../../models/schemas/timetable.js';
import { programs } from '../../models/tables/pathways.js';
import { classOfferings, holidays, terms } from '../../models/tables/timetable.js';
import { formatTimeOfDay } from '../../rules/calendar.js';
import type { StaffActor } from '../actors.js';
import type { Context } from '../context.js';
import { listPublished } from './publishedRows.js';

export function toStaffClass(row: typeof classOfferings.$inferSelect): StaffClass {
  return { ...row, startTime: formatTimeOfDay(row.startTime) };
}

export function toStaffTerm(row: typeof terms.$inferSelect): StaffTerm {
  return { ...row, priorityEndsAt: row.priorityEndsAt?.toISOString() ?? null };
}

export function listPrograms({ db }: Context, { centre }: StaffActor, query: PageQuery) {
  return listPublished(db, centre, programs, query);
}

export async function listTerms({ db }: Context, { centre }: StaffActor, query: PageQuery) {
  const page = await listPublished(db, centre, terms, query);
  return { ...page, items: page.items.map(toStaffTerm) };
}

export function listHolidays({ db }: Context, { centre }: StaffActor, query: PageQuery) {
  return listPublished(db, centre, holidays, query);
}

export async function listClasses({ db }: Context, { centre }: StaffActor, query: PageQuery) {
  const page = await listPublished(db, centre, classOfferings, query);
  return { ...page, items: page.items.map(toStaffClass) };
}
