import { describe, expect, it } from 'vitest';
import type { StaffSession } from '../../src/models/schemas/timetable.js';
import { registerFamily } from '../fixtures/families.js';
import {
  buildRowMessage,
  createCentreWithMembers,
  createCentreWithTimetable,
  createImportCentre,
  MEMBERS_SAMPLE,
  TIMETABLE_SAMPLE,
} from '../fixtures/imports.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const [HEADER] = MEMBERS_SAMPLE.split('\n');

function buildMembersFile(familyCount: number, firstIndex = 0): string {
  const rows = Array.from({ length: familyCount }, (_, offset) => {
    const index = firstIndex + offset;
    return `F${index},Sam,Taylor,f${index}@example.com,07700 900123,Mia,Taylor,2018-03-25,,,SW1-TUE`;
  });
  return [HEADER, ...rows].join('\n');
}

describe('members import', () => {
  it('puts the rows of one member number on one account', async () => {
    const centre = await createCentreWithMembers(server);

    expect(await centre.getAccount('M1001')).toMatchObject({
      holder: { email: 'hannah.whitfield@example.com', firstName: 'Hannah' },
      students: [
        {
          firstName: 'Isla',
          birthDate: '2019-03-02',
          medicalNote: 'Mild asthma, inhaler in her bag',
        },
        { firstName: 'Theo', birthDate: '2021-11-19', medicalNote: null },
      ],
    });
  });

  it('enrols current classes without an invoice', async () => {
    const centre = await createCentreWithMembers(server);

    expect(await centre.listItems('enrolments')).toMatchObject(
      Array(4).fill({ status: 'active', type: 'upfront', invoiceId: null }),
    );
  });

  it('invoices an opening balance, due in 14 days by default', async () => {
    const centre = await createCentreWithMembers(server);

    expect(await centre.listItems('invoices')).toContainEqual(
      expect.objectContaining({
        description: 'Opening balance',
        amount: '42.50',
        dueOn: '2027-01-18',
      }),
    );
  });

  it("gives a student without a level their class's level", async () => {
    const centre = await createCentreWithTimetable(server);

    const { changes } = await centre.importMembers(buildMembersFile(1));

    expect(changes).toContainEqual({ rowNumber: 2, kind: 'Levels set', subject: 'Mia at Stage 1' });
  });

  it('changes nothing when repeated on a later day', async () => {
    const centre = await createCentreWithMembers(server);
    server.clock.setTime('2027-02-01T09:00:00Z');

    expect(await centre.importMembers(MEMBERS_SAMPLE)).toMatchObject({
      changes: [],
      warnings: [],
      errors: [],
    });
  });

  it('reports in a dry run the changes that the real run then makes', async () => {
    const centre = await createCentreWithTimetable(server);

    const dryRunReport = await centre.importMembers(MEMBERS_SAMPLE, { isDryRun: true });

    expect(dryRunReport.changes).not.toEqual([]);
    expect(await centre.importMembers(MEMBERS_SAMPLE)).toEqual(dryRunReport);
  });

  it('saves no family when one row fails', async () => {
    const centre = await createCentreWithTimetable(server);

    await centre.importMembers(MEMBERS_SAMPLE.replace('GY2-WED', 'GY9-WED'));

    expect(await centre.listItems('accounts')).toEqual([]);
  });

  it('reports the errors of every family in one run', async () => {
    const centre = await createCentreWithTimetable(server);

    const { errors } = await centre.importMembers(
      MEMBERS_SAMPLE.replace('sean.oconnor@', 'sean.oconnor ').replace('GY2-WED', 'GY9-WED'),
    );

    expect(errors).toEqual([
      buildRowMessage(4, 'Email', /Invalid email/),
      buildRowMessage(5, 'Classes', /GY9-WED/),
    ]);
  });

  it.each([
    ['an unknown level', 'Silver', 'Gold', 5, 'Levels', /no level "Gold"/],
    ['a future birth date', '2021-11-19', '2031-11-19', 3, 'Date of birth', /future/],
    ['a missing birth date', '2021-11-19', '', 3, 'Date of birth', /required/],
    ['a negative balance', '42.50', '-42.50', 4, 'Opening balance', /zero or more/],
    ['a class without a term', 'SW3-THU', 'SW1-SUN', 4, 'Classes', /no term/],
    [
      'an email under two member numbers',
      'tom.reeves',
      'Amara.Okafor',
      6,
      'Email',
      /another account/,
    ],
  ])('reports %s', async (_title, search, replacement, rowNumber, column, cause) => {
    const centre = await createCentreWithTimetable(server);

    const { errors } = await centre.importMembers(MEMBERS_SAMPLE.replace(search, replacement));

    expect(errors).toEqual([buildRowMessage(rowNumber, column, cause)]);
  });

  it('reports an email that registered in the app', async () => {
    const centre = await createCentreWithTimetable(server);
    await registerFamily(server, centre, { email: 'registered@example.com' });

    const { errors } = await centre.importMembers(
      MEMBERS_SAMPLE.replace('tom.reeves', 'registered'),
    );

    expect(errors).toEqual([buildRowMessage(6, 'Email', /another account/)]);
  });

  it("reports a family's balance on two rows", async () => {
    const centre = await createCentreWithTimetable(server);
    const row = 'F1,Sam,Taylor,sam@example.com,07700 900123,,,,,,,5.00';

    const { errors } = await centre.importMembers([HEADER, row, row].join('\n'));

    expect(errors).toEqual([buildRowMessage(3, 'Opening balance', /one row/)]);
  });

  it('refuses to change a balance that it has invoiced', async () => {
    const centre = await createCentreWithMembers(server);

    const { errors } = await centre.importMembers(MEMBERS_SAMPLE.replace('42.50', '50.00'));

    expect(errors).toEqual([buildRowMessage(4, 'Opening balance', /42\.50/)]);
  });

  it('only warns about a class whose term has ended', async () => {
    const centre = await createCentreWithTimetable(server);
    server.clock.setTime('2028-01-01T09:00:00Z');

    expect(await centre.importMembers(buildMembersFile(1))).toMatchObject({
      warnings: [buildRowMessage(2, 'Classes', /no session left/)],
      errors: [],
    });
  });

  it('refuses the ninth student of a class of eight', async () => {
    const centre = await createCentreWithTimetable(server);

    const { errors } = await centre.importMembers(buildMembersFile(9));

    expect(errors).toEqual([buildRowMessage(10, 'Classes', /is full/)]);
  });

  it('refuses two classes of one student that overlap', async () => {
    const centre = await createImportCentre(server);
    await centre.importTimetable(TIMETABLE_SAMPLE.replace('Wednesday,16:15', 'Tuesday,16:15'));

    const { errors } = await centre.importMembers(MEMBERS_SAMPLE);

    expect(errors).toEqual([buildRowMessage(2, 'Classes', /GY1-WED overlaps/)]);
  });

  it('books each enrolled student into the sessions that have not started', async () => {
    const centre = await createCentreWithTimetable(server);
    server.clock.setTime('2027-12-01T09:00:00Z');

    await centre.importMembers(buildMembersFile(2));

    const query = { from: '2027-11-30', to: '2027-12-18' };
    const { body } = await centre.staff.get('/v1/staff/sessions').query(query).expect(200);
    expect(
      body.items.filter((session: StaffSession) => session.availableSpotCount < session.capacity),
    ).toMatchObject([
      { startsAt: '2027-12-07T16:00:00.000Z', availableSpotCount: 6 },
      { startsAt: '2027-12-14T16:00:00.000Z', availableSpotCount: 6 },
    ]);
  });

  it('lets one of two concurrent imports take the last spots', async () => {
    const centre = await createCentreWithTimetable(server);

    await Promise.all([
      centre.importMembers(buildMembersFile(5)),
      centre.importMembers(buildMembersFile(5, 5)),
    ]);

    expect(await centre.listItems('enrolments')).toHaveLength(5);
  });

  it('reports a level name that two programs share', async () => {
    const centre = await createImportCentre(server);
    await centre.importTimetable(TIMETABLE_SAMPLE.replace('Silver', 'Stage 3'));

    const { errors } = await centre.importMembers(MEMBERS_SAMPLE.replace('Silver', 'Stage 3'));

    expect(errors).toEqual([buildRowMessage(5, 'Levels', /Program: Stage 3/)]);
  });
});
