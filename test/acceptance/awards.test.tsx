import { screen, waitFor } from '@testing-library/react-native';
import { relayAwardNotifications } from '../../dev/fakes/relayAwardNotifications';
import { addStudent, registerHolder } from '../stack/families';
import { openTab } from '../support/openTab';
import { createTestCentre } from './support/createTestCentre';
import { renderApp } from './support/renderApp';

it('12. New award: a granted award shows as one notification and as unseen', async () => {
  const centre = await createTestCentre();
  const holder = await registerHolder(centre);
  const mia = await addStudent(holder);
  const { adapters, services } = await renderApp(centre, { user: holder });
  relayAwardNotifications(services, adapters.push);
  await openTab('Progress');
  await screen.findByText('No awards yet');

  await centre.staff.request('POST /v1/staff/students/{studentId}/awards', {
    path: { studentId: mia.id },
    body: {
      externalId: 'award-1',
      kind: 'teamwork',
      note: 'Helped a friend.',
      awardedBy: 'Priya Nair',
    },
  });

  expect(
    await screen.findByRole('button', { name: 'New Teamwork award, Today' }),
  ).toBeOnTheScreen();
  await waitFor(() =>
    expect(adapters.push.trayStore.getState().notifications).toMatchObject([
      { title: 'Mia earned an award for teamwork' },
    ]),
  );
});
