import { describe, expect, it } from 'vitest';
import { raiseInvoice } from '../fixtures/bookings.js';
import { createTestCentre, type TestCentre } from '../fixtures/centres.js';
import { createMoveScenario } from '../fixtures/moveScenario.js';
import { publishTimetable, type TestClass } from '../fixtures/timetable.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

function requestStaffMove(centre: TestCentre, enrolmentId: string, { classOffering }: TestClass) {
  return centre.staff
    .post(`/v1/staff/enrolments/${enrolmentId}/move`)
    .send({ classId: classOffering.id, idempotencyKey: 'key' });
}

describe('POST /v1/staff/enrolments/{enrolmentId}/move', () => {
  it('moves a student to a class at another level', async () => {
    const { centre, timetable, enrolmentId, publishTarget } = await createMoveScenario(server);
    const target = await publishTarget({ levelId: timetable.getLevel(4).id });

    const { body } = await requestStaffMove(centre, enrolmentId, target).expect(200);

    expect(body).toMatchObject({ status: 'active', movedFromEnrolmentId: enrolmentId });
  });

  it('moves a student of an overdue account', async () => {
    const { centre, family, target, enrolmentId } = await createMoveScenario(server);
    await raiseInvoice(centre, family.accountId);

    const { body } = await requestStaffMove(centre, enrolmentId, target).expect(200);

    expect(body).toMatchObject({ status: 'active', movedFromEnrolmentId: enrolmentId });
  });

  it('invoices the difference for a higher price', async () => {
    const { centre, target, enrolmentId, listInvoices } = await createMoveScenario(server, {
      pricePerSession: '18.00',
    });

    const { body } = await requestStaffMove(centre, enrolmentId, target).expect(200);

    expect((await listInvoices())[0]).toMatchObject({ id: body.invoiceId, amount: '30.00' });
  });

  it('returns the first result when repeated', async () => {
    const { centre, target, enrolmentId } = await createMoveScenario(server);
    const first = await requestStaffMove(centre, enrolmentId, target).expect(200);

    const second = await requestStaffMove(centre, enrolmentId, target).expect(200);

    expect(second.body).toEqual(first.body);
  });

  it("answers 404 for another centre's class", async () => {
    const { centre, enrolmentId } = await createMoveScenario(server);
    const otherTimetable = await publishTimetable(await createTestCentre(server));

    expect((await requestStaffMove(centre, enrolmentId, otherTimetable)).status).toBe(404);
  });
});
