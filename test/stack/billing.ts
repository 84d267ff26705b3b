import { randomUUID } from 'node:crypto';
import axios from 'axios';
import { subDays } from 'date-fns';
import { formatInTimeZone } from 'date-fns-tz';
import type { TestCentre } from './centres';
import { addStudent, registerHolder, setLevel, type TestUser } from './families';
import type { TestClass } from './timetable';

type TestCardId = 'succeeds' | 'declines' | 'settles-late';

/** Submits the test gateway's hosted page, and returns the URL that it redirects the payer to. */
export async function payOnHostedPage(checkoutUrl: string, cardId: TestCardId = 'succeeds') {
  const { headers } = await axios.post(checkoutUrl, `cardId=${cardId}`, {
    maxRedirects: 0,
    validateStatus: (status) => status === 303,
  });
  return String(headers.location);
}

/** Books the whole term and pays. The student must have the class's level. */
export async function bookClass({ api }: TestUser, studentId: string, testClass: TestClass) {
  const { upfrontOptions } = await api.request(
    'GET /v1/students/{studentId}/programs/{programId}/classes',
    { path: { studentId, programId: testClass.programId } },
  );
  const option = upfrontOptions.find(({ classId }) => classId === testClass.id);
  if (!option) {
    throw new Error(`Class ${testClass.id} is not offered to student ${studentId}`);
  }
  const { payment } = await api.request('POST /v1/bookings', {
    body: {
      studentId,
      classId: testClass.id,
      idempotencyKey: randomUUID(),
      expectedAmount: option.amount,
    },
  });
  if (payment?.checkoutUrl) {
    await payOnHostedPage(payment.checkoutUrl);
    // Reading the payment settles it without waiting for the gateway's event.
    await api.request('GET /v1/payments/{paymentId}', { path: { paymentId: payment.id } });
  }
}

/** Books another family's students into the class: by default, one for each spot. */
export async function fillClass(
  centre: TestCentre,
  testClass: TestClass,
  studentCount = testClass.capacity,
) {
  const holder = await registerHolder(centre);
  for (let index = 0; index < studentCount; index++) {
    const student = await addStudent(holder, { firstName: `Classmate ${index + 1}` });
    await setLevel(centre, student.id, testClass.levelId);
    await bookClass(holder, student.id, testClass);
  }
}

export async function raiseOverdueInvoice(
  { staff, timezone }: TestCentre,
  holder: TestUser,
  amount = '45.00',
) {
  const { items } = await staff.request('GET /v1/staff/accounts', {
    query: { email: holder.email },
  });
  const [account] = items;
  if (!account) {
    throw new Error(`The centre has no account held by ${holder.email}`);
  }
  return staff.request('POST /v1/staff/invoices', {
    body: {
      accountId: account.id,
      externalId: randomUUID(),
      description: 'Holiday swim camp',
      amount,
      dueOn: formatInTimeZone(subDays(new Date(), 7), timezone, 'yyyy-MM-dd'),
    },
  });
}
