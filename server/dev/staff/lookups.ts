import type { ApiClient } from '../createApiClient.js';
import { findByName } from './findByName.js';

interface Person {
  firstName: string;
  lastName: string;
}

interface Account {
  id: string;
  holder: (Person & { email: string }) | null;
  students: (Person & { id: string })[];
}

export const getFullName = ({ firstName, lastName }: Person) => `${firstName} ${lastName}`;

export const describeHolder = ({ holder }: Account) =>
  holder ? `${getFullName(holder)} <${holder.email}>` : 'Erased account';

export async function listAllPages<Item>(
  staff: ApiClient,
  path: string,
  query: Record<string, string> = {},
) {
  const items: Item[] = [];
  const parameters = new URLSearchParams(query);
  for (;;) {
    const page = await staff.get<{ items: Item[]; nextCursor: string | null }>(
      `${path}?${parameters}`,
    );
    items.push(...page.items);
    if (!page.nextCursor) {
      return items;
    }
    parameters.set('cursor', page.nextCursor);
  }
}

export const listAccounts = (staff: ApiClient) => listAllPages<Account>(staff, '/accounts');

export async function findAccount(staff: ApiClient, holderName: string) {
  return findByName('account holder', await listAccounts(staff), describeHolder, holderName);
}

export async function findStudent(staff: ApiClient, studentName: string) {
  const students = (await listAccounts(staff)).flatMap((account) => account.students);
  return findByName('student', students, getFullName, studentName);
}
