import { max } from 'date-fns';
import { and, eq, inArray, ne, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { type Database, getOnlyRow } from '../../models/database.js';
import type {
  LevelProgress,
  PathwayProgress,
  StudentProgress,
} from '../../models/schemas/progress.js';
import { levels, pathways, programs, skills } from '../../models/tables/pathways.js';
import { assessmentRequests, progress, studentLevels } from '../../models/tables/progress.js';
import { students } from '../../models/tables/students.js';
import { getLevelState } from '../../rules/levelState.js';
import type { MemberActor, StaffActor } from '../actors.js';
import type { Context } from '../context.js';
import { getCentreStudent, isStudentVisibleTo } from '../students/studentAccess.js';
import { toAssessment } from './toAssessment.js';

const currentLevels = alias(levels, 'current_levels');

/** One row per student and level, for every pathway in which the student has a level. */
function listLevelRows(db: Database, studentIds: string[]) {
  return db
    .select({
      studentLevel: studentLevels,
      pathwayName: pathways.name,
      currentLevelOrder: currentLevels.order,
      level: levels,
      record: progress,
      skills: sql<{ id: string; name: string }[]>`(
        select coalesce(json_agg(json_build_object('id', ${skills.id}, 'name', ${skills.name}) order by ${skills.order}), '[]')
        from ${skills} where ${skills.levelId} = ${levels.id}
      )`,
    })
    .from(studentLevels)
    .innerJoin(pathways, eq(pathways.id, studentLevels.pathwayId))
    .innerJoin(currentLevels, eq(currentLevels.id, studentLevels.currentLevelId))
    .innerJoin(levels, eq(levels.pathwayId, studentLevels.pathwayId))
    .leftJoin(
      progress,
      and(eq(progress.studentId, studentLevels.studentId), eq(progress.levelId, levels.id)),
    )
    .where(inArray(studentLevels.studentId, studentIds))
    .orderBy(pathways.name, pathways.id, levels.order);
}

type LevelRow = Awaited<ReturnType<typeof listLevelRows>>[number];

function listOpenAssessments(db: Database, studentIds: string[]) {
  return db
    .select({ request: assessmentRequests, programName: programs.name })
    .from(assessmentRequests)
    .innerJoin(programs, eq(programs.id, assessmentRequests.programId))
    .where(
      and(inArray(assessmentRequests.studentId, studentIds), ne(assessmentRequests.status, 'done')),
    )
    .orderBy(assessmentRequests.createdAt);
}

function toLevelProgress(row: LevelRow): LevelProgress {
  const completedAt = row.record?.completedAt ?? null;
  const state = getLevelState({
    levelOrder: row.level.order,
    currentLevelOrder: row.currentLevelOrder,
    isCompleted: completedAt !== null,
  });
  const doneSkillIds = new Set(row.record?.skillsDone);
  return {
    id: row.level.id,
    name: row.level.name,
    state,
    completedAt: state === 'done' ? completedAt : null,
    skills: row.skills.map((skill) => ({
      ...skill,
      isDone: state === 'done' || doneSkillIds.has(skill.id),
    })),
  };
}

function groupByPathway(rows: LevelRow[]): PathwayProgress[] {
  const pathwaysById = new Map<string, PathwayProgress>();
  for (const row of rows) {
    const { pathwayId, updatedAt } = row.studentLevel;
    const pathway = pathwaysById.get(pathwayId) ?? {
      id: pathwayId,
      name: row.pathwayName,
      updatedAt: updatedAt.toISOString(),
      levels: [],
    };
    pathway.updatedAt = max([pathway.updatedAt, row.record?.updatedAt ?? updatedAt]).toISOString();
    pathway.levels.push(toLevelProgress(row));
    pathwaysById.set(pathwayId, pathway);
  }
  return [...pathwaysById.values()];
}

async function readProgress(db: Database, studentCondition: SQL): Promise<StudentProgress[]> {
  const studentRows = await db
    .select()
    .from(students)
    .where(studentCondition)
    .orderBy(students.createdAt, students.colorIndex);
  const studentIds = studentRows.map(({ id }) => id);
  const levelRows = await listLevelRows(db, studentIds);
  const assessmentRows = await listOpenAssessments(db, studentIds);

  return studentRows.map((student) => ({
    student,
    pathways: groupByPathway(levelRows.filter((row) => row.studentLevel.studentId === student.id)),
    openAssessments: assessmentRows
      .filter(({ request }) => request.studentId === student.id)
      .map(({ request, programName }) => ({ ...toAssessment(request), programName })),
  }));
}

export function listProgress({ db }: Context, member: MemberActor): Promise<StudentProgress[]> {
  return readProgress(db, isStudentVisibleTo(member));
}

export async function getStudentProgress({ db }: Context, staff: StaffActor, studentId: string) {
  await getCentreStudent(db, staff, studentId);
  return getOnlyRow(await readProgress(db, eq(students.id, studentId)));
}
