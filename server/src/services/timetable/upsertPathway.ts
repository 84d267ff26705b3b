import { and, eq, inArray, notInArray, sql } from 'drizzle-orm';
import { getOnlyRow, type Transaction } from '../../models/database.js';
import type { Centre } from '../../models/schemas/centres.js';
import type { PathwayInput, StaffPathway } from '../../models/schemas/pathways.js';
import { levels, pathways, skills } from '../../models/tables/pathways.js';
import type { DataContext } from '../context.js';
import { attachLevels } from './listPathways.js';
import { deleteUnlessReferenced } from './publishedRows.js';

const INSERTED_NAME_AND_ORDER = { name: sql`excluded.name`, order: sql`excluded."order"` };

async function upsertLevels(tx: Transaction, pathwayId: string, input: PathwayInput) {
  return tx
    .insert(levels)
    .values(
      input.levels.map(({ externalId, name }, index) => ({
        pathwayId,
        externalId,
        name,
        order: index + 1,
      })),
    )
    .onConflictDoUpdate({
      target: [levels.pathwayId, levels.externalId],
      set: INSERTED_NAME_AND_ORDER,
    })
    .returning();
}

async function replaceSkills(
  tx: Transaction,
  pathwayId: string,
  levelRows: (typeof levels.$inferSelect)[],
  input: PathwayInput,
) {
  const skillValues = levelRows.flatMap((level) =>
    (input.levels[level.order - 1]?.skills ?? []).map((skill, index) => ({
      ...skill,
      levelId: level.id,
      order: index + 1,
    })),
  );
  const skillRows =
    skillValues.length === 0
      ? []
      : await tx
          .insert(skills)
          .values(skillValues)
          .onConflictDoUpdate({
            target: [skills.levelId, skills.externalId],
            set: INSERTED_NAME_AND_ORDER,
          })
          .returning({ id: skills.id });

  const levelIds = tx.select({ id: levels.id }).from(levels).where(eq(levels.pathwayId, pathwayId));
  const keptSkillIds = skillRows.map((skill) => skill.id);
  await tx
    .delete(skills)
    .where(and(inArray(skills.levelId, levelIds), notInArray(skills.id, keptSkillIds)));
}

async function deleteOmittedLevels(tx: Transaction, pathwayId: string, input: PathwayInput) {
  const keptExternalIds = input.levels.map((level) => level.externalId);
  await deleteUnlessReferenced(
    tx
      .delete(levels)
      .where(and(eq(levels.pathwayId, pathwayId), notInArray(levels.externalId, keptExternalIds))),
    'An omitted level is in use',
  );
}

/**
 * Levels and skills keep their ids while their `externalId` stays. Like the other upserts, it joins
 * the caller's transaction as a savepoint when `context.db` is that transaction.
 */
export function upsertPathway(
  { db }: DataContext,
  centre: Centre,
  externalId: string,
  input: PathwayInput,
): Promise<StaffPathway> {
  return db.transaction(async (tx) => {
    const pathway = getOnlyRow(
      await tx
        .insert(pathways)
        .values({ centreId: centre.id, externalId, name: input.name })
        .onConflictDoUpdate({
          target: [pathways.centreId, pathways.externalId],
          set: { name: input.name },
        })
        .returning(),
    );
    const levelRows = await upsertLevels(tx, pathway.id, input);
    await replaceSkills(tx, pathway.id, levelRows, input);
    await deleteOmittedLevels(tx, pathway.id, input);
    return getOnlyRow(await attachLevels(tx, [pathway]));
  });
}
