import { z } from 'zod';
import {
  newStudentSchema,
  studentDetailSchema,
  studentInputSchema,
  studentParamsSchema,
  studentSchema,
} from '../../models/schemas/students.js';
import { MAX_STUDENTS_PER_ACCOUNT } from '../../rules/students.js';
import { addStudent } from '../../services/students/addStudent.js';
import { deleteStudent } from '../../services/students/deleteStudent.js';
import { listStudents } from '../../services/students/listStudents.js';
import { getVisibleStudent } from '../../services/students/studentAccess.js';
import { updateStudent } from '../../services/students/updateStudent.js';
import { defineRoute } from '../defineRoute.js';

export const studentRoutes = [
  defineRoute(
    {
      operationId: 'listStudents',
      summary: 'List the students that the member may see',
      method: 'get',
      path: '/v1/students',
      access: 'member',
      response: z.array(studentSchema),
    },
    ({ context, actor }) => listStudents(context, actor),
  ),
  defineRoute(
    {
      operationId: 'addStudent',
      summary: `Add a student, up to ${MAX_STUDENTS_PER_ACCOUNT} per account`,
      method: 'post',
      path: '/v1/students',
      access: 'holder',
      body: newStudentSchema,
      response: studentDetailSchema,
      errors: [
        'student_limit_reached',
        'holder_already_student',
        'idempotency_key_reused',
        'not_found',
      ],
    },
    ({ context, actor, body }) => addStudent(context, actor, body),
  ),
  defineRoute(
    {
      operationId: 'getStudent',
      summary: 'Read a student with their birth date and medical note',
      method: 'get',
      path: '/v1/students/{studentId}',
      access: 'holder',
      params: studentParamsSchema,
      response: studentDetailSchema,
      errors: ['not_found'],
    },
    ({ context, actor, params }) => getVisibleStudent(context.db, actor, params.studentId),
  ),
  defineRoute(
    {
      operationId: 'updateStudent',
      summary: "Replace a student's details",
      method: 'put',
      path: '/v1/students/{studentId}',
      access: 'holder',
      params: studentParamsSchema,
      body: studentInputSchema,
      response: studentDetailSchema,
      errors: ['not_found'],
    },
    ({ context, actor, params, body }) => updateStudent(context, actor, { ...params, ...body }),
  ),
  defineRoute(
    {
      operationId: 'deleteStudent',
      summary: 'Delete a student who has no future session or reservation',
      method: 'delete',
      path: '/v1/students/{studentId}',
      access: 'holder',
      params: studentParamsSchema,
      errors: ['not_found', 'student_has_future_sessions'],
    },
    ({ context, actor, params }) => deleteStudent(context, actor, params.studentId),
  ),
];
