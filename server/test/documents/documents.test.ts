import { randomUUID } from 'node:crypto';
import { extractText } from 'unpdf';
import { describe, expect, it } from 'vitest';
import { grantAward } from '../fixtures/awards.js';
import { payAtReception, raiseInvoice } from '../fixtures/bookings.js';
import { createTestCentre } from '../fixtures/centres.js';
import { type MemberClient, registerFamily } from '../fixtures/families.js';
import { setLevel } from '../fixtures/levels.js';
import { createProgressScenario } from '../fixtures/progressScenario.js';
import { addRelative } from '../fixtures/relatives.js';
import { addStudent } from '../fixtures/students.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function readPdf(member: MemberClient, path: string) {
  const { body } = await member.api.get(path).expect(200).expect('Content-Type', 'application/pdf');
  const { text, totalPages } = await extractText(new Uint8Array(body), { mergePages: true });
  return { text: text.replace(/\s+/g, ' '), pageCount: totalPages };
}

describe('an award certificate', () => {
  async function createAward(studentFields = {}, awardFields = {}) {
    const centre = await createTestCentre(server);
    const family = await registerFamily(server, centre);
    const student = await addStudent(family, studentFields);
    const award = await grantAward(centre, student.id, awardFields);
    return { family, student, path: `/v1/awards/${award.id}/certificate` };
  }

  it("has the award's kind, note, instructor and local date", async () => {
    const { family, path } = await createAward({}, { awardedAt: '2026-07-01T23:30:00Z' });

    const { text } = await readPdf(family, path);

    expect(text).toMatch(/Mia Taylor.*Effort.*Great kicking!.*Priya Nair.*2 July 2026/);
  });

  it.each(
    ['Zoë', 'Łukasz', 'Nguyễn', 'Софія', 'Νίκος'].flatMap((name) => [
      [name, 'NFC'],
      [name, 'NFD'],
    ]),
  )('prints %s when it is stored as %s', async (name, form) => {
    const { family, path } = await createAward({ firstName: name.normalize(form) });

    expect((await readPdf(family, path)).text).toContain(`${name} Taylor`);
  });

  it('fits the longest name and note on one page, in full', async () => {
    const { family, path } = await createAward(
      { firstName: 'W'.repeat(100), lastName: 'M'.repeat(100) },
      { note: `${'Well done '.repeat(49)}the end` },
    );

    const { text, pageCount } = await readPdf(family, path);

    expect(pageCount).toBe(1);
    expect(text.replaceAll(' ', '')).toMatch(/W{100}M{100}.*theend/);
  });

  it('is refused when no font covers the name', async () => {
    const { family, path } = await createAward({ firstName: '小明' });

    const { body } = await family.api.get(path).expect(422);

    expect(body.code).toBe('name_not_printable');
  });

  it('leaves emoji out of the note', async () => {
    const { family, path } = await createAward({}, { note: 'Great 🏊🏽‍♀️ kicking' });

    expect((await readPdf(family, path)).text).toContain('“Great kicking”');
  });

  it('marks the words of a note that no font covers', async () => {
    const { family, path } = await createAward({}, { note: 'Great عمل رائع kicking' });

    expect((await readPdf(family, path)).text).toContain('Great […] kicking');
  });

  it('is sent to a relative who sees the student', async () => {
    const { family, student, path } = await createAward();
    const relative = await addRelative(server, family, [student.id]);

    expect((await readPdf(relative, path)).text).toContain('Mia');
  });

  it('is not found by a relative who sees only a sibling', async () => {
    const { family, path } = await createAward();
    const leo = await addStudent(family, { firstName: 'Leo' });
    const relative = await addRelative(server, family, [leo.id]);

    await relative.api.get(path).expect(404);
  });
});

describe('a level certificate', () => {
  async function createLevelScenario() {
    const scenario = await createProgressScenario(server);
    const { centre, mia, timetable } = scenario;
    await setLevel(centre, mia.id, timetable.level.id);
    const levelPath = `students/${mia.id}/levels/${timetable.level.id}`;
    const completeLevel = () => centre.staff.put(`/v1/staff/${levelPath}/completion`).expect(204);
    return { ...scenario, completeLevel, path: `/v1/${levelPath}/certificate` };
  }

  it('names the student, the level and its skills', async () => {
    const { family, timetable, completeLevel, path } = await createLevelScenario();
    await completeLevel();

    const { text } = await readPdf(family, path);

    const skillNames = timetable.level.skills.map(({ name }) => name).join(' ');
    expect(text).toContain(`Mia Taylor has completed ${timetable.level.name} ${skillNames}`);
  });

  it('is not found before the level is completed', async () => {
    const { family, path } = await createLevelScenario();

    await family.api.get(path).expect(404);
  });

  it('is not found by a relative who sees only a sibling', async () => {
    const { family, completeLevel, path } = await createLevelScenario();
    await completeLevel();
    const leo = await addStudent(family, { firstName: 'Leo' });
    const relative = await addRelative(server, family, [leo.id]);

    await relative.api.get(path).expect(404);
  });
});

describe('a receipt', () => {
  async function createInvoice() {
    const centre = await createTestCentre(server);
    const family = await registerFamily(server, centre);
    const invoice = await raiseInvoice(centre, family.accountId);
    const refundInvoice = (amount: string) =>
      centre.staff
        .post('/v1/staff/refunds')
        .send({ invoiceId: invoice.id, amount, idempotencyKey: randomUUID() })
        .expect(200);
    return { centre, family, invoice, refundInvoice, path: `/v1/invoices/${invoice.id}/receipt` };
  }

  it('shows what was paid and how', async () => {
    const { centre, family, invoice, path } = await createInvoice();
    await payAtReception(centre, invoice);

    const { text } = await readPdf(family, path);

    expect(text).toMatch(/At reception.*Holiday club.*Total paid £45\.00/);
  });

  it('may not be stored by an HTTP cache', async () => {
    const { centre, family, invoice, path } = await createInvoice();
    await payAtReception(centre, invoice);

    await family.api.get(path).expect(200).expect('Cache-Control', 'no-store');
  });

  it('subtracts a refund from the total', async () => {
    const { centre, family, invoice, refundInvoice, path } = await createInvoice();
    await payAtReception(centre, invoice);
    await refundInvoice('15.00');

    const { text } = await readPdf(family, path);

    expect(text).toMatch(/Refund.*−£15\.00.*Total after refunds £30\.00/);
  });

  it('continues a long list of refunds on a second page', async () => {
    const { centre, family, invoice, refundInvoice, path } = await createInvoice();
    await payAtReception(centre, invoice);
    await Promise.all(Array.from({ length: 7 }, () => refundInvoice('1.00')));

    const { text, pageCount } = await readPdf(family, path);

    expect(pageCount).toBe(2);
    expect(text.match(/−£1\.00/g)).toHaveLength(7);
  });

  it('is not found while the invoice is unpaid', async () => {
    const { family, path } = await createInvoice();

    await family.api.get(path).expect(404);
  });

  it('is refused to a relative', async () => {
    const { centre, family, invoice, path } = await createInvoice();
    await payAtReception(centre, invoice);
    const relative = await addRelative(server, family, [(await addStudent(family)).id]);

    await relative.api.get(path).expect(403);
  });
});
