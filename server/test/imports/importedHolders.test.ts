import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import type { StaffAccount } from '../../src/models/schemas/accounts.js';
import { eraseAccount } from '../../src/services/deletion/eraseDeletedAccounts.js';
import { getEmailedToken } from '../fixtures/credentials.js';
import { createMemberClient } from '../fixtures/families.js';
import { buildRowMessage, createImportCentre, MEMBERS_SAMPLE } from '../fixtures/imports.js';
import { acceptInvitation } from '../fixtures/relatives.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const [HEADER] = MEMBERS_SAMPLE.split('\n');

function buildInviteOptions(status: StaffAccount['status'] = 'not_invited') {
  return { invitations: { config: server.context.config, statuses: [status] } };
}

async function createFamilyFile() {
  const email = `${randomUUID()}@example.com`;
  const content = `${HEADER}\nF1,Sam,Taylor,${email},07700 900123,Mia,Taylor,2018-03-25,Asthma`;
  async function countEmails(): Promise<number> {
    await server.runQueuedJobs();
    return server.sentEmails.filter(({ to }) => to === email).length;
  }
  return { centre: await createImportCentre(server), email, content, countEmails };
}

async function importActiveFamily() {
  const scenario = await createFamilyFile();
  await scenario.centre.importMembers(scenario.content, buildInviteOptions());
  const token = await getEmailedToken(server, scenario.email, '/invitation');
  const { body } = await acceptInvitation(server, token).expect(200);
  return { ...scenario, holder: await createMemberClient(server, body) };
}

describe('invitations from an import', () => {
  it('sends none without the option', async () => {
    const { centre, content, countEmails } = await createFamilyFile();

    await centre.importMembers(content);

    expect(await countEmails()).toBe(0);
  });

  it('sends none in a dry run', async () => {
    const { centre, content, countEmails } = await createFamilyFile();

    await centre.importMembers(content, { ...buildInviteOptions(), isDryRun: true });

    expect(await countEmails()).toBe(0);
  });

  it('sends one when the import is repeated', async () => {
    const { centre, content, countEmails } = await createFamilyFile();

    await centre.importMembers(content, buildInviteOptions());
    await centre.importMembers(content, buildInviteOptions());

    expect(await countEmails()).toBe(1);
  });

  it('replaces an expired one when its status is selected', async () => {
    const { centre, content, countEmails } = await createFamilyFile();
    await centre.importMembers(content, buildInviteOptions());
    server.clock.setTime('2027-01-12T09:00:00Z');

    await centre.importMembers(content, buildInviteOptions('invitation_expired'));

    expect(await countEmails()).toBe(2);
  });
});

describe('importing a family that uses the app', () => {
  it('keeps the stored medical note', async () => {
    const { centre, content } = await importActiveFamily();

    await centre.importMembers(content.replace('Asthma', 'None'));

    expect((await centre.getAccount('F1')).students).toMatchObject([{ medicalNote: 'Asthma' }]);
  });

  it("keeps the holder's medical note when the file changes the date of birth", async () => {
    const { centre, content, holder } = await importActiveFamily();
    const [student] = (await centre.getAccount('F1')).students;
    await holder.api
      .put(`/v1/students/${student?.id}`)
      .send({ ...student, medicalNote: 'Nut allergy' })
      .expect(200);

    await centre.importMembers(content.replace('2018-03-25', '2018-03-26'), { isOverwrite: true });

    expect((await centre.getAccount('F1')).students).toMatchObject([
      { medicalNote: 'Nut allergy' },
    ]);
  });

  it("warns when the file's email is not the holder's", async () => {
    const { centre, content, email } = await importActiveFamily();

    const { warnings } = await centre.importMembers(content.replace(email, 'other@example.com'));

    expect(warnings).toEqual([buildRowMessage(2, 'Email', /same family/)]);
  });

  it('does not duplicate a student whom the holder added', async () => {
    const { centre, content, holder } = await importActiveFamily();
    await holder.api
      .post('/v1/students')
      .send({ firstName: 'Leo', lastName: 'Taylor', birthDate: '2020-05-01' })
      .expect(200);

    expect(await centre.importMembers(`${content}\nF1,,,,,Leo,Taylor,2020-05-01`)).toMatchObject({
      changes: [],
      errors: [],
    });
  });

  it('does not restore a student whom the holder deleted', async () => {
    const { centre, content, holder } = await importActiveFamily();
    const [student] = (await centre.getAccount('F1')).students;
    await holder.api.delete(`/v1/students/${student?.id}`).expect(204);

    await centre.importMembers(content);

    expect((await centre.getAccount('F1')).students).toEqual([]);
  });

  it('skips and reports an erased account', async () => {
    const { centre, content, holder } = await importActiveFamily();
    await holder.api.post('/v1/deletion-request').expect(200);
    server.clock.setTime('2027-02-01T09:00:00Z');
    await eraseAccount(server.context, holder);

    expect(await centre.importMembers(content)).toMatchObject({
      changes: [],
      errors: [],
      warnings: [buildRowMessage(2, 'Member number', /erased/)],
    });
  });
});
