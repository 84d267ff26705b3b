import { students } from '../../models/tables/students.js';
import type { MemberActor } from '../actors.js';
import type { Context } from '../context.js';
import { isStudentVisibleTo } from './studentAccess.js';

export function listStudents({ db }: Context, member: MemberActor) {
  return db
    .select()
    .from(students)
    .where(isStudentVisibleTo(member))
    .orderBy(students.createdAt, students.colorIndex);
}
