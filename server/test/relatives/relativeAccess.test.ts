import { expect, it } from 'vitest';
import { createBookingScenario } from '../fixtures/bookingScenario.js';
import { raiseInvoice } from '../fixtures/bookings.js';
import type { MemberClient } from '../fixtures/families.js';
import { sendStaffReply } from '../fixtures/messages.js';
import { addRelative } from '../fixtures/relatives.js';
import { addStudent, buildNewStudent } from '../fixtures/students.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function getResponseText(member: MemberClient, paths: string[]): Promise<string> {
  const responses = await Promise.all(
    paths.map((path) => member.api.get(`/v1/${path}`).expect(200)),
  );
  return responses.map(({ text }) => text).join('\n');
}

/** What the holder and a relative can read, in a family that has one of each withheld value. */
async function getTextByRole() {
  const { centre, family, student, book } = await createBookingScenario(server);
  await book();
  await addStudent(family, { firstName: 'Unshared' });
  await family.api
    .put(`/v1/students/${student.id}`)
    .send(buildNewStudent({ medicalNote: 'Carries an inhaler' }))
    .expect(200);
  const [{ attendanceId }] = (await family.api.get('/v1/schedule')).body;
  await family.api
    .put(`/v1/attendances/${attendanceId}/absence`)
    .send({ reason: 'Hospital visit' })
    .expect(200);
  await raiseInvoice(centre, family.accountId, { amount: '45.67' });
  await sendStaffReply(centre, family, 'About your invoice');

  const relative = await addRelative(server, family, [student.id]);
  const paths = [
    'profile',
    'home',
    'schedule',
    'students',
    'progress',
    'awards',
    `attendances/${attendanceId}`,
  ];
  return {
    holderText: await getResponseText(family, [...paths, `students/${student.id}`]),
    relativeText: await getResponseText(relative, paths),
  };
}

const { holderText, relativeText } = await getTextByRole();

it.each([
  ['a medical note', 'Carries an inhaler'],
  ['a birth date', '2017-03-02'],
  ['an absence reason', 'Hospital visit'],
  ["a credit's expiry", '2027-02-04'],
  ['an overdue amount', '45.67'],
  ['an unread message count', '"unreadMessageCount":1'],
  ['an unshared student', 'Unshared'],
])('withholds %s from a relative', (_field, value) => {
  expect(holderText).toContain(value);
  expect(relativeText).not.toContain(value);
});
