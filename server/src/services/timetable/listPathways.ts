import { inArray } from 'drizzle-orm';
import type { Database } from '../../models/database.js';
import type { PageQuery } from '../../models/schemas/paging.js';
import type { StaffPathway } from '../../models/schemas/pathways.js';
import { levels, pathways, skills } from '../../models/tables/pathways.js';
import type { StaffActor } from '../actors.js';
import type { Context } from '../context.js';
import { listPublished } from './publishedRows.js';

export async function attachLevels(
  db: Database,
  pathwayRows: (typeof pathways.$inferSelect)[],
): Promise<StaffPathway[]> {
  const isInPathways = inArray(
    levels.pathwayId,
    pathwayRows.map((pathway) => pathway.id),
  );
  const levelRows = await db.select().from(levels).where(isInPathways).orderBy(levels.order);
  const levelIds = levelRows.map((level) => level.id);
  const skillRows = await db
    .select()
    .from(skills)
    .where(inArray(skills.levelId, levelIds))
    .orderBy(skills.order);

  return pathwayRows.map((pathway) => ({
    ...pathway,
    levels: levelRows
      .filter((level) => level.pathwayId === pathway.id)
      .map((level) => ({
        ...level,
        skills: skillRows.filter((skill) => skill.levelId === level.id),
      })),
  }));
}

export async function listPathways({ db }: Context, { centre }: StaffActor, query: PageQuery) {
  const page = await listPublished(db, centre, pathways, query);
  return { ...page, items: await attachLevels(db, page.items) };
}
