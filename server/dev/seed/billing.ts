import { randomUUID } from 'node:crypto';
import type { BookableClasses, Booking } from '../../src/models/schemas/booking.js';
import { submitHostedPage } from '../paymentGateway/submitHostedPage.js';
import type { ClassKey } from './classes.js';
import type { Seeder } from './createSeeder.js';
import type { Member, Student } from './members.js';
import { getRequired, type Timetable } from './publishTimetable.js';

/** Books and pays for the rest of the term. The holder's first booking saves their card. */
export async function bookTerm(timetable: Timetable, student: Student, classKey: ClassKey) {
  const { api } = student.holder;
  const { id: classId, programId } = timetable.classes[classKey];
  const { upfrontOptions, checkout } = await api.get<BookableClasses>(
    `/students/${student.id}/programs/${programId}/classes`,
  );
  const option = upfrontOptions.find((candidate) => candidate.classId === classId);
  const { payment } = await api.post<Booking>('/bookings', {
    studentId: student.id,
    classId,
    idempotencyKey: randomUUID(),
    expectedAmount: getRequired(option, `upfront option for ${classKey}`).amount,
    useSavedCard: checkout.card !== null,
  });
  if (payment?.checkoutUrl) {
    await submitHostedPage(payment.checkoutUrl, 'succeeds', { saveCard: true });
    // Reading the payment settles it without waiting for the gateway's event.
    await api.get(`/payments/${payment.id}`);
  }
}

interface InvoiceDetails {
  description: string;
  amount: string;
  dueOn: string;
}

export function raiseInvoice({ staff }: Seeder, { actor }: Member, invoice: InvoiceDetails) {
  return staff.post('/invoices', {
    ...invoice,
    accountId: actor.accountId,
    externalId: randomUUID(),
  });
}
