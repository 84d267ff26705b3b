import { describe, expect, it } from 'vitest';
import { getOnlyRow } from '../../src/models/database.js';
import type { StaffPathway } from '../../src/models/schemas/pathways.js';
import type { StaffClass, StaffTerm } from '../../src/models/schemas/timetable.js';
import {
  buildRowMessage,
  createCentreWithMembers,
  createCentreWithTimetable,
  createImportCentre,
  TIMETABLE_SAMPLE,
} from '../fixtures/imports.js';
import { listClassSessions, publishTimetable, republishRow } from '../fixtures/timetable.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const [HEADER = '', ...ROWS] = TIMETABLE_SAMPLE.trim().split('\n');

async function listSwimLevelNames(centre: Awaited<ReturnType<typeof createImportCentre>>) {
  const pathways = await centre.listItems<StaffPathway>('pathways');
  return pathways.find(({ name }) => name === 'Swim School')?.levels.map(({ name }) => name);
}

describe('timetable import', () => {
  it('publishes a class with the values of its row', async () => {
    const centre = await createCentreWithTimetable(server);

    expect(await centre.listItems('classes')).toContainEqual(
      expect.objectContaining({
        externalId: 'SW3-THU',
        weekday: 4,
        startTime: '17:00',
        durationMin: 45,
        venue: 'Main pool',
        instructor: 'Marcus Bell',
        capacity: 10,
        pricePerSession: '10.25',
      }),
    );
  });

  it("publishes a term's break as a holiday", async () => {
    const centre = await createCentreWithTimetable(server);

    expect(await centre.listItems('holidays')).toMatchObject([
      { startDate: '2027-07-26', endDate: '2027-08-31' },
    ]);
  });

  it('orders levels by their column, whatever the order of rows', async () => {
    const centre = await createImportCentre(server);

    await centre.importTimetable([HEADER, ...ROWS.slice(0, 4).reverse()].join('\n'));

    expect(await listSwimLevelNames(centre)).toEqual(['Stage 1', 'Stage 2', 'Stage 3']);
  });

  it('keeps omitted levels when a row adds one without a class', async () => {
    const centre = await createCentreWithTimetable(server);

    await centre.importTimetable(`${HEADER}\n,Swim School,,Ducklings,1`);

    expect(await listSwimLevelNames(centre)).toEqual([
      'Ducklings',
      'Stage 1',
      'Stage 2',
      'Stage 3',
    ]);
  });

  it('reuses a program and level that the staff API published under the same names', async () => {
    const centre = await createImportCentre(server);
    const { program } = await publishTimetable(centre);

    const { changes } = await centre.importTimetable(
      `${HEADER}\nNEW,${program.name},,stage 1,1,,Mon,10:00,30,Pool,Ann,8,9`,
    );

    expect(changes).toEqual([{ rowNumber: 2, kind: 'Classes added', subject: 'NEW' }]);
  });

  it('changes nothing when repeated', async () => {
    const centre = await createCentreWithTimetable(server);

    expect(await centre.importTimetable(TIMETABLE_SAMPLE)).toMatchObject({
      changes: [],
      errors: [],
    });
  });

  it('names the field that an edited row changes', async () => {
    const centre = await createCentreWithTimetable(server);

    const { changes } = await centre.importTimetable(TIMETABLE_SAMPLE.replace('10.25', '10.75'));

    expect(changes).toEqual([
      { rowNumber: 5, kind: 'Classes updated', subject: 'SW3-THU (pricePerSession)' },
    ]);
  });

  it('saves nothing in a dry run', async () => {
    const centre = await createImportCentre(server);

    await centre.importTimetable(TIMETABLE_SAMPLE, { isDryRun: true });

    expect(await centre.listItems('programs')).toEqual([]);
  });

  it.each([
    ['a repeated class code', 'SW2-SAT', 'sw2-tue', 4, 'Class code', /Row 3/],
    ['an unknown weekday', 'Thursday', 'Tue/Thu', 5, 'Day', /one weekday/],
    ['a time that lost its zero', '16:30', '16.3', 3, 'Start time', /Expected a time/],
    ['two levels in one position', 'Silver,2', 'Silver,1', 7, 'Level order', /Bronze/],
    ['a repeated skill', 'Handstand', 'Cartwheel', 7, 'Skills', /unique/],
    [
      'contradicting term dates',
      '10.25,2027 season,2027-01-04',
      '10.25,2027 season,2027-01-05',
      5,
      'Term start',
      /row 2/,
    ],
    ['a missing column', 'Venue', 'Room', 1, 'Venue', /missing/],
  ])('reports %s', async (_title, search, replacement, rowNumber, column, cause) => {
    const centre = await createImportCentre(server);

    const { errors } = await centre.importTimetable(TIMETABLE_SAMPLE.replace(search, replacement));

    expect(errors).toEqual([buildRowMessage(rowNumber, column, cause)]);
  });

  it('rolls back earlier rows when an edit would drop a booking', async () => {
    const centre = await createCentreWithMembers(server);
    const previousClasses = await centre.listItems('classes');
    const content = TIMETABLE_SAMPLE.replace('8.50', '9.50').replace(
      'Silver,2,Cartwheel; Handstand',
      'Bronze,1,',
    );

    const { errors } = await centre.importTimetable(content);

    expect(errors).toEqual([buildRowMessage(7, 'Class code', /booked/)]);
    expect(await centre.listItems('classes')).toEqual(previousClasses);
  });
});

describe('a timetable import after edits through the staff API', () => {
  const CLASS_ROW = 'TUE,Swim School,,Stage 1,1,,Tue,16:00,30,Pool,Ann,8,9.00';
  const CONTENT = `${HEADER}\n${CLASS_ROW},Spring,2027-01-05,2027-03-23`;

  async function createImportedClass() {
    const centre = await createImportCentre(server);
    await centre.importTimetable(CONTENT);
    const classOffering = getOnlyRow(await centre.listItems<StaffClass>('classes'));
    const term = getOnlyRow(await centre.listItems<StaffTerm>('terms'));
    return { centre, classOffering, term };
  }

  it("keeps a class's term when the file has no Term column", async () => {
    const { centre, term } = await createImportedClass();
    const header = HEADER.slice(0, HEADER.indexOf(',Term'));

    await centre.importTimetable(`${header}\n${CLASS_ROW.replace('9.00', '9.50')}`);

    expect(await centre.listItems('classes')).toMatchObject([
      { pricePerSession: '9.50', termId: term.id },
    ]);
  });

  it("removes a class's term when its Term cell is empty", async () => {
    const { centre } = await createImportedClass();

    await centre.importTimetable(`${HEADER}\n${CLASS_ROW}`);

    expect(await centre.listItems('classes')).toMatchObject([{ termId: null }]);
  });

  it("keeps a term's priority period and upfrontOnly when its dates change", async () => {
    const { centre, term } = await createImportedClass();
    const edits = { priorityEndsAt: '2027-01-04T20:00:00.000Z', upfrontOnly: true };
    await republishRow(centre, 'terms', term, edits).expect(200);

    await centre.importTimetable(CONTENT.replace('2027-03-23', '2027-03-30'));

    expect(await centre.listItems('terms')).toMatchObject([{ ...edits, endDate: '2027-03-30' }]);
  });

  it("keeps one session's time and venue when those of its class change", async () => {
    const { centre, classOffering } = await createImportedClass();
    const [session] = await listClassSessions(centre, classOffering.id);
    const edits = { startsAt: '2027-01-05T18:00:00.000Z', venue: 'Lido' };
    await centre.staff.patch(`/v1/staff/sessions/${session?.id}`).send(edits).expect(200);

    await centre.importTimetable(CONTENT.replace('16:00,30,Pool', '17:00,30,Hall'));

    expect((await listClassSessions(centre, classOffering.id)).slice(0, 2)).toMatchObject([
      edits,
      { startsAt: '2027-01-12T17:00:00.000Z', venue: 'Hall' },
    ]);
  });

  it('reports the field in which a row replaces an edit', async () => {
    const { centre, classOffering } = await createImportedClass();
    await republishRow(centre, 'classes', classOffering, { capacity: 10 }).expect(200);

    const { changes } = await centre.importTimetable(CONTENT);

    expect(changes).toEqual([{ rowNumber: 2, kind: 'Classes updated', subject: 'TUE (capacity)' }]);
  });
});
