import { describe, expect, it } from 'vitest';
import { MAX_STUDENTS_PER_ACCOUNT } from '../../src/rules/students.js';
import { createAbsenceScenario } from '../fixtures/absenceScenario.js';
import { createTestCentre } from '../fixtures/centres.js';
import { registerFamily } from '../fixtures/families.js';
import { addRelative } from '../fixtures/relatives.js';
import { addStudent, buildNewStudent } from '../fixtures/students.js';
import { publishClass } from '../fixtures/timetable.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function createFamily(timezone = 'Europe/London') {
  return registerFamily(server, await createTestCentre(server, { timezone }));
}

describe('POST /v1/students', () => {
  it('returns the birth date as the same calendar day', async () => {
    const family = await createFamily('Australia/Sydney');

    const student = await addStudent(family, { birthDate: '2017-03-02' });

    expect(student.birthDate).toBe('2017-03-02');
  });

  it.each([
    ['Australia/Sydney', 200],
    ['Europe/London', 400],
  ])('at 20:00 UTC in %s, answers the next UTC date as birthDate with %i', async (zone, status) => {
    const family = await createFamily(zone);
    server.clock.setTime('2027-01-04T20:00:00Z');

    const response = await family.api
      .post('/v1/students')
      .send(buildNewStudent({ birthDate: '2027-01-05' }));

    expect(response.status).toBe(status);
  });

  it('adds the holder once when two requests race', async () => {
    const family = await createFamily();
    const addHolder = () =>
      family.api.post('/v1/students').send(buildNewStudent({ isAccountHolder: true }));

    const responses = await Promise.all([addHolder(), addHolder()]);

    expect(responses.map(({ body }) => body.code).sort()).toEqual([
      'holder_already_student',
      undefined,
    ]);
  });

  it('refuses a student beyond the limit', async () => {
    const family = await createFamily();
    await Promise.all(Array.from({ length: MAX_STUDENTS_PER_ACCOUNT }, () => addStudent(family)));

    const { body } = await family.api.post('/v1/students').send(buildNewStudent()).expect(409);

    expect(body.code).toBe('student_limit_reached');
  });

  it("reuses a deleted student's colour and keeps the sibling's", async () => {
    const family = await createFamily();
    const mia = await addStudent(family);
    await addStudent(family, { firstName: 'Leo' });
    await family.api.delete(`/v1/students/${mia.id}`).expect(204);

    await addStudent(family, { firstName: 'Ava' });

    const { body } = await family.api.get('/v1/students').expect(200);
    expect(body).toContainEqual(expect.objectContaining({ firstName: 'Leo', colorIndex: 1 }));
    expect(body).toContainEqual(expect.objectContaining({ firstName: 'Ava', colorIndex: 0 }));
  });
});

describe('POST /v1/students with an idempotency key', () => {
  it('adds one student when three requests race', async () => {
    const family = await createFamily();

    await Promise.all([1, 2, 3].map(() => addStudent(family, { idempotencyKey: 'key' })));

    expect((await family.api.get('/v1/students')).body).toHaveLength(1);
  });

  it('returns the first student when the holder repeats adding themselves', async () => {
    const family = await createFamily();
    const input = { isAccountHolder: true, idempotencyKey: 'key' };
    const first = await addStudent(family, input);

    expect(await addStudent(family, input)).toEqual(first);
  });

  it('answers idempotency_key_reused when the key comes with other details', async () => {
    const family = await createFamily();
    await addStudent(family, { idempotencyKey: 'key' });

    const { body } = await family.api
      .post('/v1/students')
      .send(buildNewStudent({ firstName: 'Leo', idempotencyKey: 'key' }))
      .expect(409);

    expect(body.code).toBe('idempotency_key_reused');
  });

  it('answers not_found to a repeat after the student was deleted', async () => {
    const family = await createFamily();
    const { id } = await addStudent(family, { idempotencyKey: 'key' });
    await family.api.delete(`/v1/students/${id}`).expect(204);

    const { body } = await family.api
      .post('/v1/students')
      .send(buildNewStudent({ idempotencyKey: 'key' }))
      .expect(404);

    expect(body.code).toBe('not_found');
  });
});

describe('reading students', () => {
  it('lists no birth date or medical note', async () => {
    const family = await createFamily();
    const { id } = await addStudent(family, { medicalNote: 'Asthma' });

    const { body } = await family.api.get('/v1/students').expect(200);

    expect(body).toEqual([
      { id, firstName: 'Mia', lastName: 'Taylor', colorIndex: 0, isAccountHolder: false },
    ]);
  });

  it("refuses a relative a shared student's detail", async () => {
    const family = await createFamily();
    const student = await addStudent(family);
    const relative = await addRelative(server, family, [student.id]);

    const { body } = await relative.api.get(`/v1/students/${student.id}`).expect(403);

    expect(body.code).toBe('holder_required');
  });
});

describe('PUT /v1/students/{studentId}', () => {
  it('stores a changed first name', async () => {
    const family = await createFamily();
    const path = `/v1/students/${(await addStudent(family)).id}`;

    await family.api.put(path).send(buildNewStudent({ firstName: 'Amelia' }));

    const { body } = await family.api.get(path).expect(200);
    expect(body.firstName).toBe('Amelia');
  });

  it('clears the medical note when it is blank', async () => {
    const family = await createFamily();
    const path = `/v1/students/${(await addStudent(family, { medicalNote: 'Asthma' })).id}`;

    await family.api.put(path).send(buildNewStudent({ medicalNote: ' ' }));

    const { body } = await family.api.get(path).expect(200);
    expect(body.medicalNote).toBeNull();
  });

  it('refuses a birth date in the future', async () => {
    const family = await createFamily();
    const student = await addStudent(family);

    const { body } = await family.api
      .put(`/v1/students/${student.id}`)
      .send(buildNewStudent({ birthDate: '2027-01-05' }))
      .expect(400);

    expect(body.fieldErrors).toMatchObject([{ path: 'birthDate' }]);
  });
});

it.each(['get', 'put', 'delete'] as const)(
  "answers not_found to %s on another family's student",
  async (method) => {
    const student = await addStudent(await createFamily());
    const otherFamily = await createFamily();

    const response = await otherFamily.api[method](`/v1/students/${student.id}`).send(
      buildNewStudent(),
    );

    expect(response.body.code).toBe('not_found');
  },
);

describe('DELETE /v1/students/{studentId}', () => {
  it('refuses a student with a future session', async () => {
    const { family, student } = await createAbsenceScenario(server);

    const { body } = await family.api.delete(`/v1/students/${student.id}`).expect(409);

    expect(body.code).toBe('student_has_future_sessions');
  });

  it('deletes a student whose enrolment and make-up are in the past', async () => {
    const mia = await createAbsenceScenario(server);
    const thursdays = await publishClass(mia.centre, mia.timetable, { weekday: 4 });
    const credit = await mia.earnCredit(mia.session);
    await mia.requestMakeup(credit, thursdays.getSession('2027-02-11')).expect(200);
    server.clock.setTime('2027-03-24T09:00:00Z');

    await mia.family.api.delete(`/v1/students/${mia.student.id}`).expect(204);

    expect((await mia.family.api.get('/v1/students')).body).toEqual([]);
  });
});
