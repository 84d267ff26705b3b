import { screen, userEvent } from '@testing-library/react-native';
import { buildMembership, otherCentre, user } from '../../../test/fixtures/session';
import { createTestServices } from '../../../test/support/createTestServices';
import { fillFields } from '../../../test/support/fillFields';
import { renderScreen } from '../../../test/support/renderScreen';
import type { Schema } from '../../services/apiTypes';
import { FindCentreScreen } from './FindCentreScreen';

/** Selects a centre at which the user has a second membership with `role`. */
async function selectOtherCentre(role: Schema<'Membership'>['role']) {
  const services = createTestServices();
  const otherMembership = buildMembership({ id: 'membership-other', role, centre: otherCentre });
  services.session.setProfile({ user, memberships: [buildMembership(), otherMembership] });
  services.api.respondTo('GET /v1/centres', [otherCentre]);
  const { onNavigate } = await renderScreen(FindCentreScreen, { services });
  await fillFields({ 'Centre name': 'west' });
  await userEvent.press(await screen.findByRole('button', { name: /Westgate Baths/ }));
  return { ...services, onNavigate };
}

it('switches to a centre where the user already holds an account', async () => {
  const { sessionStore } = await selectOtherCentre('holder');

  expect(sessionStore.getState().membershipId).toBe('membership-other');
});

it('offers to join a centre where the user is only a relative', async () => {
  const { onNavigate } = await selectOtherCentre('relative');

  expect(onNavigate).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'JoinCentre', params: { centre: otherCentre } }),
  );
});
