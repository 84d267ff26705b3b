import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { idempotencyKeys } from '../../src/models/tables/billing.js';
import { createBookingFamily, createBookingScenario } from '../fixtures/bookingScenario.js';
import { bookUpfront, raiseInvoice } from '../fixtures/bookings.js';
import { createTestCentre } from '../fixtures/centres.js';
import { getEmailedToken, postSignIn } from '../fixtures/credentials.js';
import { deleteAccount, runErasureJob } from '../fixtures/deletion.js';
import { createMemberClient, registerFamily } from '../fixtures/families.js';
import { sendStaffReply } from '../fixtures/messages.js';
import { acceptInvitation, addRelative } from '../fixtures/relatives.js';
import { addStudent } from '../fixtures/students.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

/** 14 days after the default time. */
const ERASURE_TIME = '2027-01-18T09:00:00.000Z';

describe('a deletion request', () => {
  it('is accepted from an account with debt and future sessions', async () => {
    const { centre, family, book } = await createBookingScenario(server);
    await book();
    await raiseInvoice(centre, family.accountId);

    const { body } = await family.api.post('/v1/deletion-request').expect(200);

    expect(body.erasesAt).toBe(ERASURE_TIME);
  });

  it('keeps its first date when repeated', async () => {
    const { family } = await createBookingScenario(server);
    await family.api.post('/v1/deletion-request').expect(200);
    server.clock.setTime('2027-01-10T09:00:00Z');

    const { body } = await family.api.post('/v1/deletion-request').expect(200);

    expect(body.erasesAt).toBe(ERASURE_TIME);
  });

  it('erases nothing before 14 days have passed', async () => {
    const { family } = await createBookingScenario(server);
    await family.api.post('/v1/deletion-request').expect(200);

    await runErasureJob(server, '2027-01-18T08:59:59Z');

    expect((await family.api.get('/v1/students').expect(200)).body).toHaveLength(1);
  });

  it('erases nothing once withdrawn', async () => {
    const { family } = await createBookingScenario(server);
    await family.api.post('/v1/deletion-request').expect(200);
    await family.api.delete('/v1/deletion-request').expect(200);

    await runErasureJob(server, ERASURE_TIME);

    expect((await family.api.get('/v1/students').expect(200)).body).toHaveLength(1);
  });

  it('is listed for staff', async () => {
    const { centre, family } = await createBookingScenario(server);
    await family.api.post('/v1/deletion-request').expect(200);

    const { body } = await centre.staff.get('/v1/staff/deletion-requests').expect(200);

    expect(body.items).toMatchObject([
      { id: family.accountId, erasesAt: ERASURE_TIME, erasedAt: null },
    ]);
  });
});

describe('erasure', () => {
  it('removes the holder and the students from the account', async () => {
    const { centre, family } = await createBookingScenario(server);

    await deleteAccount(server, family);

    const { body } = await centre.staff.get(`/v1/staff/accounts/${family.accountId}`).expect(200);
    expect(body).toMatchObject({ status: 'erased', holder: null, students: [] });
  });

  it("clears the request hash that covers a student's details", async () => {
    const family = await registerFamily(server, await createTestCentre(server));
    await addStudent(family, { idempotencyKey: 'key' });

    await deleteAccount(server, family);

    const rows = await server.context.db
      .select()
      .from(idempotencyKeys)
      .where(eq(idempotencyKeys.accountId, family.accountId));
    expect(rows).toMatchObject([{ requestHash: '' }]);
  });

  it('frees the spots of future sessions', async () => {
    const { centre, timetable, family, book } = await createBookingScenario(server, {
      classOffering: { capacity: 1 },
    });
    await book();

    await deleteAccount(server, family);

    const nextFamily = await createBookingFamily(server, centre, timetable);
    expect((await nextFamily.requestBooking({ expectedAmount: '150.00' })).status).toBe(200);
  });

  it('keeps invoices', async () => {
    const { centre, timetable, family, student } = await createBookingScenario(server);
    await bookUpfront(centre, family, student.id, timetable.classOffering);

    await deleteAccount(server, family);

    const { body } = await centre.staff.get('/v1/staff/invoices').expect(200);
    expect(body.items).toMatchObject([
      { accountId: family.accountId, amount: '180.00', status: 'paid' },
    ]);
  });

  it('keeps payments, and no name on them or on invoices', async () => {
    const { centre, timetable, family, student } = await createBookingScenario(server);
    await bookUpfront(centre, family, student.id, timetable.classOffering);

    await deleteAccount(server, family);

    const payments = await centre.staff.get('/v1/staff/payments').expect(200);
    const invoices = await centre.staff.get('/v1/staff/invoices').expect(200);
    expect(payments.body.items).toMatchObject([{ amount: '180.00' }]);
    expect(payments.text + invoices.text).not.toMatch(/Mia|Taylor/);
  });

  it('refunds the sessions that had not started', async () => {
    const { centre, timetable, family, student } = await createBookingScenario(server);
    await bookUpfront(centre, family, student.id, timetable.classOffering);

    await deleteAccount(server, family);

    const { body } = await centre.staff.get('/v1/staff/refunds').expect(200);
    expect(body.items).toMatchObject([{ amount: '150.00' }]);
  });

  it('removes the messages', async () => {
    const { centre, family } = await createBookingScenario(server);
    await sendStaffReply(centre, family, 'Welcome');

    await deleteAccount(server, family);

    expect((await centre.staff.get('/v1/staff/threads')).body.items).toEqual([]);
  });

  it("ends the relatives' access", async () => {
    const { family, student } = await createBookingScenario(server);
    const relative = await addRelative(server, family, [student.id]);

    await deleteAccount(server, family);

    expect((await relative.api.get('/v1/students')).body.code).toBe('membership_inactive');
  });

  it('deletes a user with no other membership', async () => {
    const { family } = await createBookingScenario(server);

    await deleteAccount(server, family);

    expect((await postSignIn(server, family)).body.code).toBe('credentials_incorrect');
  });

  it('keeps a user who has a membership at another centre', async () => {
    const family = await registerFamily(server, await createTestCentre(server));
    const otherCentre = await createTestCentre(server);
    await family.api.post('/v1/profile/memberships').send({ centreId: otherCentre.id }).expect(200);

    await deleteAccount(server, family);

    const { body } = await postSignIn(server, family).expect(200);
    expect(body.profile.memberships).toMatchObject([{ centre: { id: otherCentre.id } }]);
  });

  it('is not undone by a later import', async () => {
    const centre = await createTestCentre(server);
    const holder = {
      email: 'erased@example.com',
      firstName: 'Anna',
      lastName: 'Clarke',
      phone: '07700 900123',
    };
    const upsertAccount = () =>
      centre.staff.put('/v1/staff/accounts/external/A1').send({ holder, students: [] });
    const { body: account } = await upsertAccount().expect(200);
    await centre.staff.post(`/v1/staff/accounts/${account.id}/invitation`).expect(200);
    const acceptance = await acceptInvitation(
      server,
      await getEmailedToken(server, holder.email, '/invitation'),
    );

    await deleteAccount(server, await createMemberClient(server, acceptance.body));

    expect((await upsertAccount()).body.code).toBe('account_erased');
  });
});
