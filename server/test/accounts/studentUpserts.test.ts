import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { hashJson } from '../../src/models/hashJson.js';
import type { StaffAccount } from '../../src/models/schemas/accounts.js';
import type { StudentInput } from '../../src/models/schemas/students.js';
import { students } from '../../src/models/tables/students.js';
import { createTestCentre } from '../fixtures/centres.js';
import { getEmailedToken } from '../fixtures/credentials.js';
import { createMemberClient } from '../fixtures/families.js';
import { acceptInvitation } from '../fixtures/relatives.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

const MIA: StudentInput = {
  firstName: 'Mia',
  lastName: 'Taylor',
  birthDate: '2017-03-02',
  medicalNote: 'Asthma',
};

/** Staff have sent `MIA` with `firstChanges`, and the holder has accepted their invitation. */
async function createActiveAccount(firstChanges: Partial<StudentInput> = {}) {
  const centre = await createTestCentre(server);
  const email = `${randomUUID()}@example.com`;

  async function upsertStudent(changes: Partial<StudentInput> = {}): Promise<StaffAccount> {
    const { body } = await centre.staff
      .put('/v1/staff/accounts/external/A1')
      .send({
        holder: { email, firstName: 'Anna', lastName: 'Taylor', phone: '07700 900123' },
        students: [{ ...MIA, ...changes, externalId: 'S1' }],
      })
      .expect(200);
    return body;
  }

  const account = await upsertStudent(firstChanges);
  await centre.staff.post(`/v1/staff/accounts/${account.id}/invitation`).expect(200);
  const token = await getEmailedToken(server, email, '/invitation');
  const { body } = await acceptInvitation(server, token).expect(200);
  const { api } = await createMemberClient(server, body);
  const studentPath = `/v1/students/${account.students[0]?.id}`;

  return {
    accountId: account.id,
    upsertStudent,
    deleteAsHolder: () => api.delete(studentPath).expect(204),
    editAsHolder: (changes: Partial<StudentInput>) =>
      api
        .put(studentPath)
        .send({ ...MIA, ...changes })
        .expect(200),
  };
}

async function createAccountWithSingleHash(firstChanges: Partial<StudentInput> = {}) {
  const account = await createActiveAccount(firstChanges);
  const staffInputHash = hashJson(Object.values({ ...MIA, ...firstChanges }));
  await server.context.db
    .update(students)
    .set({ staffInputHash, staffFieldHashes: null })
    .where(eq(students.accountId, account.accountId));
  return account;
}

describe.each([
  ['a hash for each field', createActiveAccount],
  ['only staffInputHash', createAccountWithSingleHash],
])('an account upsert of a student stored with %s', (_storage, createAccount) => {
  it("keeps the holder's medical note when staff change nothing", async () => {
    const { editAsHolder, upsertStudent } = await createAccount();
    await editAsHolder({ medicalNote: 'Nut allergy' });

    const account = await upsertStudent();

    expect(account.students).toMatchObject([{ medicalNote: 'Nut allergy' }]);
  });

  it("keeps the holder's medical note when staff change another field", async () => {
    const { editAsHolder, upsertStudent } = await createAccount();
    await editAsHolder({ medicalNote: 'Nut allergy' });

    const account = await upsertStudent({ lastName: 'Tailor' });

    expect(account.students).toMatchObject([{ lastName: 'Tailor', medicalNote: 'Nut allergy' }]);
  });

  it("keeps the holder's medical note when both have changed the last name", async () => {
    const { editAsHolder, upsertStudent } = await createAccount();
    await editAsHolder({ lastName: 'Tayler', medicalNote: 'Nut allergy' });

    const account = await upsertStudent({ lastName: 'Tailor' });

    expect(account.students).toMatchObject([{ lastName: 'Tailor', medicalNote: 'Nut allergy' }]);
  });

  it("keeps the holder's first name when staff change the medical note", async () => {
    const { editAsHolder, upsertStudent } = await createAccount();
    await editAsHolder({ firstName: 'Amelia' });

    const account = await upsertStudent({ medicalNote: 'Eczema' });

    expect(account.students).toMatchObject([{ firstName: 'Amelia', medicalNote: 'Eczema' }]);
  });

  it("keeps the holder's first name when staff have never sent a medical note", async () => {
    const { editAsHolder, upsertStudent } = await createAccount({ medicalNote: null });
    await editAsHolder({ firstName: 'Amelia' });

    const account = await upsertStudent({ lastName: 'Tailor', medicalNote: null });

    expect(account.students).toMatchObject([{ firstName: 'Amelia', lastName: 'Tailor' }]);
  });

  it('does not restore a medical note that the holder removed', async () => {
    const { editAsHolder, upsertStudent } = await createAccount();
    await editAsHolder({ medicalNote: null });

    const account = await upsertStudent({ lastName: 'Tailor' });

    expect(account.students).toMatchObject([{ medicalNote: null }]);
  });

  it("adds staff's first medical note when both have changed the last name", async () => {
    const { editAsHolder, upsertStudent } = await createAccount({ medicalNote: null });
    await editAsHolder({ lastName: 'Tayler', medicalNote: null });

    const account = await upsertStudent({ lastName: 'Tailor', medicalNote: 'Nut allergy' });

    expect(account.students).toMatchObject([{ medicalNote: 'Nut allergy' }]);
  });

  it("keeps the holder's first name when staff repeat a request without a note", async () => {
    const { editAsHolder, upsertStudent } = await createAccount();
    await editAsHolder({ medicalNote: 'Nut allergy' });
    await upsertStudent({ medicalNote: null });
    await editAsHolder({ firstName: 'Amelia', medicalNote: 'Nut allergy' });

    const account = await upsertStudent({ medicalNote: null });

    expect(account.students).toMatchObject([{ firstName: 'Amelia' }]);
  });

  it("keeps the holder's medical note when staff omit theirs and then repeat it", async () => {
    const { editAsHolder, upsertStudent } = await createAccount();
    await editAsHolder({ medicalNote: 'Nut allergy' });
    await upsertStudent({ medicalNote: null });

    const account = await upsertStudent();

    expect(account.students).toMatchObject([{ medicalNote: 'Nut allergy' }]);
  });
});

describe('an account upsert after the holder has accepted', () => {
  it("replaces the holder's medical note when staff change theirs", async () => {
    const { editAsHolder, upsertStudent } = await createActiveAccount();
    await editAsHolder({ medicalNote: 'Nut allergy' });

    const account = await upsertStudent({ medicalNote: 'Eczema' });

    expect(account.students).toMatchObject([{ medicalNote: 'Eczema' }]);
  });

  it('applies a detail that staff change back', async () => {
    const { upsertStudent } = await createActiveAccount();
    await upsertStudent({ medicalNote: 'Eczema' });

    const account = await upsertStudent();

    expect(account.students).toMatchObject([{ medicalNote: 'Asthma' }]);
  });

  it('does not restore a student whom the holder deleted', async () => {
    const { deleteAsHolder, upsertStudent } = await createActiveAccount();
    await deleteAsHolder();

    expect((await upsertStudent()).students).toEqual([]);
  });
});
