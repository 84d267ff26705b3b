import { describe, expect, it } from 'vitest';
import { raiseInvoice } from '../fixtures/bookings.js';
import { createTestCentre } from '../fixtures/centres.js';
import { registerFamily } from '../fixtures/families.js';
import { publishTimetable } from '../fixtures/timetable.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

describe('PATCH /v1/staff/centre', () => {
  it('changes only the given settings', async () => {
    const { staff } = await createTestCentre(server);

    await staff.patch('/v1/staff/centre').send({ absenceCutoffHours: 48 }).expect(200);

    const { body } = await staff.get('/v1/staff/centre').expect(200);
    expect(body).toMatchObject({ absenceCutoffHours: 48, makeupWindowDays: 30 });
  });

  it('makes a new name searchable', async () => {
    const { id, staff } = await createTestCentre(server);

    await staff.patch('/v1/staff/centre').send({ name: 'Quayside Baths' }).expect(200);

    const { body } = await server.api.get('/v1/centres').query({ search: 'quayside' });
    expect(body).toMatchObject([{ id }]);
  });

  it('changes the timezone of a centre that has no classes', async () => {
    const { staff } = await createTestCentre(server);

    const { body } = await staff.patch('/v1/staff/centre').send({ timezone: 'Europe/Dublin' });

    expect(body.timezone).toBe('Europe/Dublin');
  });

  it('refuses another timezone once a class is published', async () => {
    const centre = await createTestCentre(server);
    await publishTimetable(centre);

    const { body } = await centre.staff.patch('/v1/staff/centre').send({ timezone: 'Asia/Tokyo' });

    expect(body.code).toBe('timetable_conflict');
  });

  it('refuses another currency once an invoice is raised', async () => {
    const centre = await createTestCentre(server);
    await raiseInvoice(centre, (await registerFamily(server, centre)).accountId);

    const { body } = await centre.staff.patch('/v1/staff/centre').send({ currency: 'EUR' });

    expect(body.code).toBe('timetable_conflict');
  });
});
