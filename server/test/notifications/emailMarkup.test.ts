import { expect, it } from 'vitest';
import { renderEmail } from '../../src/emails/renderEmail.js';
import { createTestCentre } from '../fixtures/centres.js';
import { registerFamily } from '../fixtures/families.js';
import { inviteRelative } from '../fixtures/relatives.js';
import { addStudent } from '../fixtures/students.js';
import { startTestServer } from '../support/testServer.js';

const MARKUP = '"><b>Anna</b>';

const server = await startTestServer();

it('escapes markup in every field of the email layout', () => {
  const { html } = renderEmail({
    to: 'anna@example.com',
    subject: MARKUP,
    heading: MARKUP,
    paragraphs: [MARKUP],
    action: { label: MARKUP, url: MARKUP },
    footer: MARKUP,
  });

  expect(html).not.toContain('<b>');
});

it("shows markup in the holder's name as text in an invitation", async () => {
  const family = await registerFamily(server, await createTestCentre(server), {
    firstName: MARKUP,
  });
  const { email } = await inviteRelative(server, family, [(await addStudent(family)).id]);

  const invitation = server.sentEmails.find(({ to }) => to === email);

  expect(invitation?.html).toContain('&quot;&gt;&lt;b&gt;Anna&lt;/b&gt;');
  expect(invitation?.html).not.toContain('<b>');
});
