import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { publishAnnouncement } from '../fixtures/announcements.js';
import { grantAward } from '../fixtures/awards.js';
import { payAtReception, raiseInvoice } from '../fixtures/bookings.js';
import { createTestCentre } from '../fixtures/centres.js';
import { registerFamily, TEST_PASSWORD } from '../fixtures/families.js';
import { setLevel } from '../fixtures/levels.js';
import { inviteRelative } from '../fixtures/relatives.js';
import { addStudent } from '../fixtures/students.js';
import { publishClass, publishHalfTerm, publishTimetable } from '../fixtures/timetable.js';
import { getBody } from '../support/getBody.js';
import type { TestServer } from '../support/testServer.js';

/** A centre and a family that own one row of every kind. `server` needs a payment gateway. */
export async function createAccessScenario(server: TestServer) {
  const centre = await createTestCentre(server);
  const timetable = await publishTimetable(centre);
  const { pathway, program, level, term, classOffering, getSession } = timetable;
  const fullClass = await publishClass(centre, timetable, { weekday: 4, capacity: 1 });
  const announcement = await publishAnnouncement(centre);
  await publishHalfTerm(centre).expect(200);
  const family = await registerFamily(server, centre);
  const { staff } = centre;
  const { api, accountId } = family;
  const { id: studentId } = await addStudent(family);
  const sibling = await addStudent(family, { firstName: 'Leo' });
  const image = await sharp({ create: { width: 1, height: 1, channels: 3, background: 'white' } })
    .png()
    .toBuffer();

  await getBody(
    api.post('/v1/level-checks').send({ studentId: sibling.id, programId: program.id }),
  );
  const completedLevelId = timetable.getLevel(1).id;
  await setLevel(centre, studentId, completedLevelId);
  await staff
    .put(`/v1/staff/students/${studentId}/levels/${completedLevelId}/completion`)
    .expect(204);
  const enrolment = await getBody(
    staff.post('/v1/staff/enrolments').send({ studentId, classId: classOffering.id }),
  );
  const { attendanceId } = (await getBody(api.get('/v1/schedule')))[1];
  const { credit } = await getBody(api.put(`/v1/attendances/${attendanceId}/absence`).send({}));
  const fullClassId = fullClass.classOffering.id;
  await getBody(
    staff.post('/v1/staff/enrolments').send({ studentId: sibling.id, classId: fullClassId }),
  );
  const entry = await getBody(
    api.post('/v1/waiting-list-entries').send({ studentId, classId: fullClassId }),
  );
  const invoice = await raiseInvoice(centre, accountId);
  const payment = await payAtReception(centre, invoice);
  const refund = await getBody(
    staff
      .post('/v1/staff/refunds')
      .send({ idempotencyKey: randomUUID(), invoiceId: invoice.id, amount: '5.00' }),
  );
  const message = await getBody(
    api.post('/v1/image-messages').field('clientId', randomUUID()).attach('image', image, 'a.png'),
  );

  /** By parameter or property name: rows that only this family and its centre may reach. */
  const familyIds = {
    accountId,
    studentId,
    attendanceId,
    creditId: credit.id,
    enrolmentId: enrolment.id,
    invoiceId: invoice.id,
    paymentId: payment.id,
    refundId: refund.id,
    messageId: message.id,
    entryId: entry.id,
    setupId: (await getBody(api.post('/v1/card-setups'))).id,
    awardId: (await grantAward(centre, studentId)).id,
    relativeId: (await inviteRelative(server, family, [studentId])).id,
    assessmentId: (await getBody(staff.get('/v1/staff/assessments'))).items[0].id,
  };

  /** By parameter or property name: rows that every member of the centre may reach. */
  const centreIds = {
    pathwayId: pathway.id,
    programId: program.id,
    levelId: level.id,
    skillId: level.skills[0]?.id,
    termId: term.id,
    announcementId: announcement.id,
    classId: classOffering.id,
    sessionId: getSession('2027-02-09').id,
  };

  /** By name: other values that cannot be derived from their schema. */
  const values = {
    centreId: centre.id,
    code: centre.code,
    image,
    currentPassword: TEST_PASSWORD,
    newPassword: TEST_PASSWORD,
    phone: '07700 900123',
    currency: 'GBP',
    timezone: 'Europe/London',
    birthDate: '2017-03-02',
    startTime: '10:00',
    amount: '15.00',
    expectedAmount: '15.00',
    expectedDifference: '0.00',
    pricePerSession: '15.00',
  };

  /** By operation id: values that differ for one operation. */
  const valuesByOperation: Record<string, object> = {
    deleteClass: { externalId: classOffering.externalId },
    getLevelCertificate: { levelId: completedLevelId },
    publishAnnouncement: { programId: null },
    withdrawAnnouncement: { externalId: announcement.externalId },
    deleteHoliday: { externalId: 'half-term' },
  };

  return { centre, family, sibling, familyIds, centreIds, values, valuesByOperation };
}

export type AccessScenario = Awaited<ReturnType<typeof createAccessScenario>>;
