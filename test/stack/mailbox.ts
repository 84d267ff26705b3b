import { setTimeout as sleep } from 'node:timers/promises';
import axios from 'axios';
import type { StackUrls } from './startTestStack';

const TIMEOUT_MS = 15_000;
const POLL_INTERVAL_MS = 100;

interface ReceivedEmail {
  to: string;
  subject: string;
  text: string;
  links: string[];
}

/** The newest email to `to` whose subject matches. Emails are sent by a job, so this polls. */
export async function waitForEmail({ mailboxUrl }: StackUrls, to: string, subject = /./) {
  for (let elapsedMs = 0; elapsedMs < TIMEOUT_MS; elapsedMs += POLL_INTERVAL_MS) {
    const { data } = await axios.get<ReceivedEmail[]>(`${mailboxUrl}/emails`);
    const email = data.find((candidate) => candidate.to === to && subject.test(candidate.subject));
    if (email) {
      return email;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`No email to ${to} with subject ${subject} arrived within ${TIMEOUT_MS} ms`);
}
