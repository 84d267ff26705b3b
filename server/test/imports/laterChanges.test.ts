import { describe, expect, it } from 'vitest';
import type { StaffPathway } from '../../src/models/schemas/pathways.js';
import { createCentreWithTimetable, MEMBERS_SAMPLE } from '../fixtures/imports.js';
import { setLevel } from '../fixtures/levels.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const [HEADER] = MEMBERS_SAMPLE.split('\n');
const CONTENT = `${HEADER}
F1,Sam,Taylor,sam@example.com,07700 900123,Mia,Taylor,2018-03-25,Asthma,Stage 2,SW2-TUE,20.00,2027-02-01`;

async function importFamily() {
  const centre = await createCentreWithTimetable(server);
  await centre.importMembers(CONTENT);
  const account = await centre.getAccount('F1');

  async function setLevelByName(name: string): Promise<void> {
    const pathways = await centre.listItems<StaffPathway>('pathways');
    const level = pathways.flatMap(({ levels }) => levels).find((item) => item.name === name);
    await setLevel(centre, String(account.students[0]?.id), String(level?.id));
  }

  async function cancelEnrolment(): Promise<void> {
    const [enrolment] = await centre.listItems<{ id: string }>('enrolments');
    await centre.staff.post(`/v1/staff/enrolments/${enrolment?.id}/cancel`).expect(200);
  }
  return { centre, account, setLevelByName, cancelEnrolment };
}

function buildKeptReport(cause: RegExp) {
  return {
    changes: [],
    errors: [],
    warnings: [{ rowNumber: 2, message: expect.stringMatching(cause) }],
  };
}

describe('a members import after later changes', () => {
  it.each(['Stage 3', 'Stage 1'])('keeps a level that staff set to %s', async (levelName) => {
    const { centre, setLevelByName } = await importFamily();
    await setLevelByName(levelName);

    expect(await centre.importMembers(CONTENT)).toMatchObject(
      buildKeptReport(new RegExp(`Mia is now at ${levelName}`)),
    );
  });

  it('does not lower a level from an older file that was never imported', async () => {
    const { centre } = await importFamily();

    expect(await centre.importMembers(CONTENT.replace('Stage 2', 'Stage 1'))).toMatchObject(
      buildKeptReport(/Mia is now at Stage 2/),
    );
  });

  it('applies a promotion from a newer file', async () => {
    const { centre } = await importFamily();

    const { changes } = await centre.importMembers(CONTENT.replace('Stage 2', 'Stage 3'));

    expect(changes).toMatchObject([{ subject: 'Mia at Stage 3, from Stage 2' }]);
  });

  it('does not restore a cancelled enrolment', async () => {
    const { centre, cancelEnrolment } = await importFamily();
    await cancelEnrolment();

    expect(await centre.importMembers(CONTENT)).toMatchObject(buildKeptReport(/left SW2-TUE/));
  });

  it('enrols a stored student in a class that a newer file adds', async () => {
    const { centre } = await importFamily();

    const { changes } = await centre.importMembers(CONTENT.replace('SW2-TUE', 'SW2-TUE;SW2-SAT'));

    expect(changes).toMatchObject([{ subject: 'Mia in SW2-SAT' }]);
  });

  it('raises no invoice for a class that a newer file adds', async () => {
    const { centre } = await importFamily();

    await centre.importMembers(CONTENT.replace('SW2-TUE', 'SW2-TUE;SW2-SAT'));

    expect(await centre.listItems('enrolments')).toMatchObject([
      { invoiceId: null },
      { invoiceId: null },
    ]);
  });

  it('keeps a due date that staff extended', async () => {
    const { centre, account } = await importFamily();
    const invoice = { externalId: 'opening-balance', description: 'Balance', amount: '20.00' };
    await centre.staff
      .post('/v1/staff/invoices')
      .send({ ...invoice, accountId: account.id, dueOn: '2027-03-01' })
      .expect(200);

    expect(await centre.importMembers(CONTENT)).toMatchObject(buildKeptReport(/2027-03-01/));
  });

  it.each([
    ['email', 'sam@', 'sam.taylor@'],
    ['medicalNote', 'Asthma', 'Nut allergy'],
  ])('keeps the %s from a newer file', async (field, search, replacement) => {
    const { centre } = await importFamily();
    await centre.importMembers(CONTENT.replace(search, replacement));

    expect(await centre.importMembers(CONTENT)).toMatchObject(buildKeptReport(new RegExp(field)));
  });

  it("saves a row's new value and not its stale one", async () => {
    const { centre } = await importFamily();
    await centre.importMembers(CONTENT.replace('Asthma', 'Nut allergy'));

    await centre.importMembers(CONTENT.replace('2018-03-25', '2018-03-26'));

    expect((await centre.getAccount('F1')).students).toMatchObject([
      { birthDate: '2018-03-26', medicalNote: 'Nut allergy' },
    ]);
  });

  it('keeps the stored medical note when its cell is empty', async () => {
    const { centre } = await importFamily();

    await centre.importMembers(CONTENT.replace('2018-03-25,Asthma', '2018-03-26,'));

    expect((await centre.getAccount('F1')).students).toMatchObject([
      { birthDate: '2018-03-26', medicalNote: 'Asthma' },
    ]);
  });

  it("warns when a new student has a stored sibling's date of birth", async () => {
    const { centre } = await importFamily();

    const { warnings } = await centre.importMembers(CONTENT.replace('Mia', 'Miah'));

    expect(warnings).toEqual([
      { rowNumber: 2, message: expect.stringMatching(/Mia Taylor has the same date of birth/) },
    ]);
  });

  it('applies stale values with isOverwrite', async () => {
    const { centre, setLevelByName, cancelEnrolment } = await importFamily();
    await setLevelByName('Stage 3');
    await cancelEnrolment();

    const { changes } = await centre.importMembers(CONTENT, { isOverwrite: true });

    expect(changes).toMatchObject([
      { subject: 'Mia at Stage 2, from Stage 3' },
      { subject: 'Mia in SW2-TUE' },
    ]);
  });
});
