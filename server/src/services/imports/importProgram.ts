import { and, eq } from 'drizzle-orm';
import {
  type PathwayInput,
  pathwayInputSchema,
  type StaffPathway,
  type StaffProgram,
} from '../../models/schemas/pathways.js';
import { pathways, programs } from '../../models/tables/pathways.js';
import { attachLevels } from '../timetable/listPathways.js';
import { upsertPathway } from '../timetable/upsertPathway.js';
import { upsertProgram } from '../timetable/upsertProgram.js';
import { findByName, toNameKey } from './cells.js';
import { recordUpsert } from './ImportReport.js';
import { groupRows, type RowGroup } from './rows.js';
import type { TimetableImport, TimetableRow } from './timetableFormat.js';

type Level = PathwayInput['levels'][number];

const toExternalId = (name: string) => toNameKey(name).slice(0, 100).trim();
const joinNames = (items: { name: string }[]) => items.map(({ name }) => name).join('\n');

function buildLevel(
  { reader }: TimetableImport,
  rows: RowGroup<TimetableRow>,
  storedLevels: Level[],
) {
  const [row] = rows;
  const stored = findByName(storedLevels, row.level);
  const storedSkills = stored?.skills ?? [];
  const skills = reader
    .getSharedValue(rows, 'skills')
    ?.map((name) => findByName(storedSkills, name) ?? { externalId: toExternalId(name), name });
  const level: Level = {
    externalId: stored?.externalId ?? toExternalId(row.level),
    name: stored?.name ?? row.level,
    skills: skills ?? storedSkills,
  };
  return { row, stored, level, order: reader.getRequiredValue(rows, 'levelOrder') ?? 0 };
}

/** Stored levels that the file omits are kept, and fill the positions that it leaves free. */
function mergeLevels(step: TimetableImport, rows: TimetableRow[], storedLevels: Level[]): Level[] {
  const entries = groupRows(rows, (row) => toNameKey(row.level))
    .map((levelRows) => buildLevel(step, levelRows, storedLevels))
    .sort((first, second) => first.order - second.order);
  const levels = storedLevels.filter((level) => !entries.some(({ stored }) => stored === level));
  const isPartial = levels.length > 0;

  entries.forEach(({ row, level, order }, index) => {
    const previous = entries[index - 1];
    if (order > 0 && previous?.order === order) {
      step.reader.addError(row, 'levelOrder', `${previous.level.name} has the same order`);
    } else if (isPartial && order > levels.length + 1) {
      step.reader.addError(
        row,
        'levelOrder',
        `The order leaves a gap. List every level of ${row.program}`,
      );
    }
    levels.splice(order - 1, 0, level);
  });

  for (const { row, stored, level } of entries) {
    const changedFields = stored && [
      ...(storedLevels.indexOf(stored) === levels.indexOf(level) ? [] : ['order']),
      ...(joinNames(stored.skills) === joinNames(level.skills) ? [] : ['skills']),
    ];
    if (changedFields?.length !== 0) {
      const change = {
        rowNumber: row.rowNumber,
        kind: 'Levels',
        subject: `${row.program}: ${level.name}`,
      };
      recordUpsert(step.report, change, changedFields);
    }
  }
  return levels;
}

async function importPathway(
  step: TimetableImport,
  rows: RowGroup<TimetableRow>,
  program: StaffProgram | undefined,
): Promise<StaffPathway | undefined> {
  const { context, centre, report, reader } = step;
  const externalId = toExternalId(rows[0].program);
  const isPathway = program
    ? eq(pathways.id, program.pathwayId)
    : eq(pathways.externalId, externalId);
  const [stored] = await attachLevels(
    context.db,
    await context.db
      .select()
      .from(pathways)
      .where(and(eq(pathways.centreId, centre.id), isPathway)),
  );

  const previousChangeCount = report.changes.length;
  const levels = mergeLevels(step, rows, stored?.levels ?? []);
  if (report.changes.length === previousChangeCount) {
    return stored;
  }
  const result = pathwayInputSchema.safeParse({ name: stored?.name ?? rows[0].program, levels });
  for (const { path, message } of result.error?.issues ?? []) {
    const levelName = levels[Number(path[1])]?.name ?? '';
    const row = rows.find(
      ({ level, skills }) => skills && toNameKey(level) === toNameKey(levelName),
    );
    const cause = message.replace('externalId', 'name');
    reader.addError(row ?? rows[0], path.includes('skills') ? 'skills' : 'level', cause);
  }
  return (
    result.data && upsertPathway(context, centre, stored?.externalId ?? externalId, result.data)
  );
}

/** Saves the program that `rows` name, with its pathway. Returns undefined after an error. */
export async function importProgram(step: TimetableImport, rows: RowGroup<TimetableRow>) {
  const { context, centre, report, reader } = step;
  const [{ rowNumber, program: name }] = rows;
  const storedPrograms = await context.db
    .select()
    .from(programs)
    .where(eq(programs.centreId, centre.id));
  const stored =
    findByName(storedPrograms, name) ??
    storedPrograms.find(({ externalId }) => externalId === toExternalId(name));
  const activity = reader.getSharedValue(rows, 'activity') ?? stored?.activity ?? 'other';
  const pathway = await importPathway(step, rows, stored);
  if (!pathway) {
    return undefined;
  }
  if (stored?.activity === activity) {
    return { id: stored.id, levels: pathway.levels };
  }

  recordUpsert(report, { rowNumber, kind: 'Programs', subject: name }, stored && ['activity']);
  const input = { name: stored?.name ?? name, activity, pathwayId: pathway.id };
  const { id } = await upsertProgram(
    context,
    centre,
    stored?.externalId ?? toExternalId(name),
    input,
  );
  return { id, levels: pathway.levels };
}
