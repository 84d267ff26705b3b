import { screen, waitFor } from '@testing-library/react-native';
import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { raiseOverdueInvoice } from '../stack/billing';
import {
  addStudent,
  buildNewUser,
  createTestUser,
  registerHolder,
  setLevel,
} from '../stack/families';
import { createHttpClient } from '../stack/createHttpClient';
import { waitForEmail } from '../stack/mailbox';
import { publishProgram } from '../stack/timetable';
import { fillFields } from '../support/fillFields';
import { openTab } from '../support/openTab';
import { pressButton } from '../support/pressButton';
import { createTestCentre } from './support/createTestCentre';
import { renderApp } from './support/renderApp';

/** An overdue account whose holder has invited a relative to see Mia. */
async function setUpInvitation() {
  const centre = await createTestCentre();
  const program = await publishProgram(centre);
  const holder = await registerHolder(centre);
  const mia = await addStudent(holder);
  await setLevel(centre, mia.id, program.level.id);
  await raiseOverdueInvoice(centre, holder);

  const invitee = buildNewUser('Joan');
  const { id: relativeId } = await holder.api.request('POST /v1/relatives', {
    body: { email: invitee.email, studentIds: [mia.id] },
  });
  const [link = ''] = (await waitForEmail(centre.urls, invitee.email)).links;
  return { centre, holder, invitee, relativeId, link };
}

async function renderAsRelative() {
  const { centre, invitee, link, ...invitation } = await setUpInvitation();
  const response = await createHttpClient(centre.urls.apiUrl).request(
    'POST /v1/invitations/accept',
    {
      body: {
        token: new URL(link).searchParams.get('token') ?? '',
        password: invitee.password,
        details: invitee,
      },
    },
  );
  const app = await renderApp(centre, { user: createTestUser(centre.urls.apiUrl, response) });
  return { ...invitation, ...app };
}

const queryHolderButtons = () =>
  screen.queryAllByRole('button', { name: /book|pay/i, includeHiddenElements: true });

it('10. Relative access: a relative sees Progress, and no booking or pay button', async () => {
  await renderAsRelative();

  await openTab('Schedule');
  await screen.findByText(/^No upcoming classes/);
  await openTab('Progress');

  expect(await screen.findByText('Stage 2 skills')).toBeOnTheScreen();
  expect(queryHolderButtons()).toEqual([]);
});

it('opens Home after registering through an invitation link on a fresh install', async () => {
  const { centre, invitee, link } = await setUpInvitation();
  const adapters = createFakeAdapters();
  adapters.links.initialUrl = link;
  await renderApp(centre, { adapters });

  await fillFields({
    'First name': invitee.firstName,
    'Last name': invitee.lastName,
    Phone: invitee.phone,
    Password: invitee.password,
  });
  await pressButton('Register and accept');

  expect(await screen.findByRole('heading', { name: 'Hello, Joan' })).toBeOnTheScreen();
});

it("deletes a revoked relative's cached copy", async () => {
  const { holder, relativeId, adapters } = await renderAsRelative();
  const readStorage = () => [...adapters.storage.items.values()].join();
  await waitFor(() => expect(readStorage()).toContain('Mia'));

  await holder.api.request('DELETE /v1/relatives/{relativeId}', { path: { relativeId } });

  await waitFor(() => expect(readStorage()).not.toContain('Mia'));
});
