import { afterAll, describe, expect, it } from 'vitest';
import { createBookingScenario } from '../fixtures/bookingScenario.js';
import { getSchedule } from '../fixtures/schedule.js';
import { publishClass } from '../fixtures/timetable.js';
import { startServerProcess } from '../support/startServerProcess.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const secondProcess = await startServerProcess(server);
afterAll(secondProcess.kill);

describe('simultaneous requests on two server processes', () => {
  it('spend one credit on one of two sessions', async () => {
    const { centre, family, timetable, book, cancelSession, listCredits } =
      await createBookingScenario(server);
    const thursdays = await publishClass(centre, timetable, { weekday: 4 });
    const fridays = await publishClass(centre, timetable, { weekday: 5 });
    await book();
    await cancelSession('2027-02-09');
    const [credit] = await listCredits();
    const path = `/v1/credits/${credit?.id}/makeup`;

    const responses = await Promise.all([
      family.api.post(path).send({ sessionId: thursdays.getSession('2027-02-11').id }),
      secondProcess
        .createClient(family)
        .post(path)
        .send({ sessionId: fridays.getSession('2027-02-12').id }),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('issue one credit for one absence', async () => {
    const { family, book, selectSingle, listCredits } = await createBookingScenario(server);
    await book(selectSingle('2027-02-09'));
    const [entry] = await getSchedule(family);

    await Promise.all(
      [family.api, secondProcess.createClient(family)].map((client) =>
        client.put(`/v1/attendances/${entry?.attendanceId}/absence`).send({}).expect(200),
      ),
    );

    expect(await listCredits()).toHaveLength(1);
  });
});
