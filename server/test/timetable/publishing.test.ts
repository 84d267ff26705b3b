import { describe, expect, it } from 'vitest';
import { upsertPathway } from '../../src/services/timetable/upsertPathway.js';
import { createTestCentre } from '../fixtures/centres.js';
import {
  listClassSessions,
  PATHWAY_INPUT,
  publishClass,
  publishHalfTerm,
  publishTimetable,
  republishRow,
} from '../fixtures/timetable.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function createPublishedCentre() {
  const centre = await createTestCentre(server);
  return { centre, ...(await publishTimetable(centre)) };
}

describe('PUT /v1/staff/pathways/{externalId}', () => {
  it('keeps the ids of levels and skills that are renamed and reordered', async () => {
    const { centre, pathway } = await createPublishedCentre();
    const levels = pathway.levels.toReversed().map((level) => ({
      ...level,
      name: `New ${level.name}`,
      skills: level.skills.toReversed().map((skill) => ({ ...skill, name: `New ${skill.name}` })),
    }));

    const { body } = await republishRow(centre, 'pathways', pathway, { levels }).expect(200);

    expect(body).toEqual({ ...pathway, levels });
  });

  it('deletes omitted skills and unused levels', async () => {
    const { centre, pathway, level } = await createPublishedCentre();
    const levels = [{ ...level, skills: [] }];

    const { body } = await republishRow(centre, 'pathways', pathway, { levels }).expect(200);

    expect(body.levels).toEqual(levels);
  });

  it('refuses to delete a level that a class uses', async () => {
    const { centre, pathway, getLevel, level } = await createPublishedCentre();

    const { body } = await republishRow(centre, 'pathways', pathway, { levels: [getLevel(1)] });

    expect(body).toEqual({
      code: 'timetable_conflict',
      message: expect.stringContaining(level.id),
    });
  });

  it('answers 400 when two levels share an externalId', async () => {
    const { centre, pathway, level } = await createPublishedCentre();

    const { body } = await republishRow(centre, 'pathways', pathway, { levels: [level, level] });

    expect(body).toMatchObject({ code: 'invalid_input', fieldErrors: [{ path: 'levels' }] });
  });

  it("is undone when the caller's transaction rolls back", async () => {
    const centre = await createTestCentre(server);

    const failedImport = server.context.db.transaction(async (tx) => {
      await upsertPathway({ ...server.context, db: tx }, centre, 'swim', PATHWAY_INPUT);
      tx.rollback();
    });

    await expect(failedImport).rejects.toThrow('Rollback');
    expect((await centre.staff.get('/v1/staff/pathways')).body.items).toEqual([]);
  });
});

describe('PUT /v1/staff/programs/{externalId}', () => {
  it("refuses another pathway while classes use the current one's levels", async () => {
    const { centre, program } = await createPublishedCentre();
    const { pathway } = await publishTimetable(centre);

    const { body } = await republishRow(centre, 'programs', program, { pathwayId: pathway.id });

    expect(body.code).toBe('timetable_conflict');
  });
});

describe('PUT /v1/staff/terms/{externalId}', () => {
  it.each([
    ['before startDate', '2027-01-04'],
    ['over a year after startDate', '2028-01-07'],
    ['not a real date', '2027-02-30'],
  ])('answers 400 when endDate is %s', async (_condition, endDate) => {
    const { centre, term } = await createPublishedCentre();

    const { body } = await republishRow(centre, 'terms', term, { endDate }).expect(400);

    expect(body.fieldErrors).toMatchObject([{ path: 'endDate' }]);
  });
});

describe('PUT /v1/staff/classes/{externalId}', () => {
  it('changes nothing when it is repeated', async () => {
    const { centre, classOffering, sessions } = await createPublishedCentre();

    await republishRow(centre, 'classes', classOffering).expect(200, classOffering);

    expect(await listClassSessions(centre, classOffering.id)).toEqual(sessions);
  });

  it.each(['programId', 'levelId', 'termId'] as const)(
    "answers not_found for another centre's %s",
    async (field) => {
      const { centre, classOffering } = await createPublishedCentre();
      const { classOffering: otherClass } = await createPublishedCentre();

      const { body } = await republishRow(centre, 'classes', classOffering, {
        [field]: otherClass[field],
      });

      expect(body.code).toBe('not_found');
    },
  );
});

describe('the lists of published rows', () => {
  it.each(['pathways', 'programs', 'terms', 'holidays', 'classes'])(
    "hold only the centre's own %s",
    async (collection) => {
      const { centre } = await createPublishedCentre();
      const { centre: otherCentre } = await createPublishedCentre();
      await publishHalfTerm(centre).expect(200);
      await publishHalfTerm(otherCentre).expect(200);

      const { body } = await centre.staff.get(`/v1/staff/${collection}`).expect(200);

      expect(body.items).toHaveLength(1);
    },
  );

  it('continue after the cursor', async () => {
    const { centre, ...timetable } = await createPublishedCentre();
    const { classOffering } = await publishClass(centre, timetable);
    const getPage = async (cursor?: string) =>
      (await centre.staff.get('/v1/staff/classes').query({ limit: 1, cursor })).body;

    const firstPage = await getPage();
    const lastPage = await getPage(firstPage.nextCursor);

    expect(lastPage.nextCursor).toBeNull();
    expect([...firstPage.items, ...lastPage.items]).toEqual(
      expect.arrayContaining([timetable.classOffering, classOffering]),
    );
  });

  it('filter sessions by local date', async () => {
    const { centre, getSession } = await createPublishedCentre();

    const { body } = await centre.staff
      .get('/v1/staff/sessions')
      .query({ from: '2027-02-09', to: '2027-02-16' });

    expect(body.items).toEqual([getSession('2027-02-09'), getSession('2027-02-16')]);
  });
});
