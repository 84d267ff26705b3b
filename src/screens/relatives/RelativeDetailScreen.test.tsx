import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { activeRelative, expiredRelative } from '../../../test/fixtures/relatives';
import { leo, mia } from '../../../test/fixtures/students';
import { createTestServices } from '../../../test/support/createTestServices';
import { renderScreen } from '../../../test/support/renderScreen';
import { Button } from '../../components/buttons/Button';
import { i18n } from '../../locales/i18n';
import type { MemberScreenProps } from '../../routes/paramLists';
import { RelativeDetailScreen } from './RelativeDetailScreen';

function ScreenWithLeaveButton(props: MemberScreenProps<'RelativeDetail'>) {
  const { navigation, route } = props;
  return (
    <>
      <RelativeDetailScreen {...props} />
      <Button label="Leave" onPress={() => navigation.replace(route.name, route.params)} />
    </>
  );
}

const longNameRelative = { ...activeRelative, id: 'relative-long', name: 'Joan Featherstonehaugh' };

async function renderRelative(relativeId: string, Screen = RelativeDetailScreen) {
  const services = createTestServices();
  services.api.respondTo('GET /v1/students', [mia, leo]);
  services.api.respondTo('GET /v1/relatives', [activeRelative, expiredRelative, longNameRelative]);
  const { onNavigate } = await renderScreen(Screen, {
    services,
    params: { relativeId },
  });
  await screen.findByRole('checkbox', { name: /Leo/ });
  return { ...services, onNavigate };
}

it('saves a change of shared students', async () => {
  const { api } = await renderRelative(activeRelative.id);

  await userEvent.press(screen.getByRole('checkbox', { name: /Leo/ }));
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(api.getInputs('PUT /v1/relatives/{relativeId}/students')).toMatchObject([
    { body: { studentIds: [mia.id, leo.id] } },
  ]);
});

it('resends an expired invitation', async () => {
  const { api } = await renderRelative(expiredRelative.id);

  await userEvent.press(screen.getByRole('button', { name: 'Resend' }));

  expect(api.getInputs('POST /v1/relatives/{relativeId}/invitation')).toEqual([
    { path: { relativeId: expiredRelative.id } },
  ]);
});

it('names the relative before revoking their access', async () => {
  const { api } = await renderRelative(activeRelative.id);

  await userEvent.press(screen.getByRole('button', { name: /Remove access/ }));

  expect(screen.getByText(/^Joan Clarke will stop seeing/)).toBeOnTheScreen();
  expect(api.getInputs('DELETE /v1/relatives/{relativeId}')).toEqual([]);
});

it('stops the revocation message at 150% when the surname is long', async () => {
  await renderRelative(longNameRelative.id);

  await userEvent.press(screen.getByRole('button', { name: /Remove access/ }));

  expect(screen.getByText(/will stop seeing/)).toHaveProp('maxFontSizeMultiplier', 1.5);
});

it('says that the link has expired before cancelling an expired invitation', async () => {
  await renderRelative(expiredRelative.id);

  await userEvent.press(screen.getByRole('button', { name: /Cancel invitation/ }));

  expect(screen.getByText(/^The link we sent to .* has expired/)).toBeOnTheScreen();
});

it('hides Save when a change of shared students is undone', async () => {
  await renderRelative(activeRelative.id);

  await userEvent.press(screen.getByRole('checkbox', { name: /Leo/ }));
  await userEvent.press(screen.getByRole('checkbox', { name: /Leo/ }));

  expect(screen.queryByRole('button', { name: 'Save' })).not.toBeOnTheScreen();
});

it('goes back after a confirmed revocation', async () => {
  const { api, onNavigate } = await renderRelative(expiredRelative.id);
  api.respondTo('DELETE /v1/relatives/{relativeId}', undefined);
  await userEvent.press(screen.getByRole('button', { name: /Cancel invitation/ }));

  await userEvent.press(screen.getByLabelText('Cancel invitation'));

  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith({ type: 'GO_BACK' }));
});

it('asks before discarding a change of shared students', async () => {
  await renderRelative(activeRelative.id, ScreenWithLeaveButton);
  await userEvent.press(screen.getByRole('checkbox', { name: /Leo/ }));

  await userEvent.press(screen.getByRole('button', { name: 'Leave' }));

  expect(await screen.findByText(i18n.t('discard.title'))).toBeOnTheScreen();
});
