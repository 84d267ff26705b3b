import { act, screen, userEvent } from '@testing-library/react-native';
import { buildMoveOption, buildMoveOptions, movePrices } from '../../../test/fixtures/moves';
import { createTestServices } from '../../../test/support/createTestServices';
import { renderScreen } from '../../../test/support/renderScreen';
import type { MemberParamList } from '../../routes/paramLists';
import type { Schema } from '../../services/apiTypes';
import { MoveClassScreen } from './MoveClassScreen';

const GET_OPTIONS = 'GET /v1/enrolments/{enrolmentId}/move-options';
const enrolmentId = 'enrolment-old';

async function renderOptions(
  overrides: Partial<Schema<'MoveOptions'>> = {},
  extraParams: Partial<MemberParamList['MoveClass']> = {},
) {
  const services = createTestServices();
  services.api.respondTo(GET_OPTIONS, buildMoveOptions(overrides));
  const params = { enrolmentId, ...extraParams };
  return { ...services, ...(await renderScreen(MoveClassScreen, { services, params })) };
}

const findContinueButton = () => screen.findByRole('button', { name: 'Continue' });

it.each([
  ['due', /£15.00 more/],
  ['refund', /£15.00 less/],
  ['same', /No extra cost/],
] as const)('labels an option whose price is %s', async (priceName, name) => {
  await renderOptions({ options: [buildMoveOption({ price: movePrices[priceName] })] });

  expect(await screen.findByRole('radio', { name })).toBeOnTheScreen();
});

it('continues with the chosen class', async () => {
  const option = buildMoveOption({ classId: 'class-thursday', weekday: 4 });
  const { onNavigate } = await renderOptions({ options: [buildMoveOption(), option] });

  await userEvent.press(await screen.findByRole('radio', { name: /Thursdays/ }));
  await userEvent.press(await findContinueButton());

  expect(onNavigate.mock.lastCall).toMatchObject([
    { name: 'MoveConfirm', params: { enrolmentId, option } },
  ]);
});

it('says that the current spot is kept when no class has space', async () => {
  await renderOptions({ options: [] });

  expect(await screen.findByText(/Mia keeps their current spot/)).toBeOnTheScreen();
});

it.each([
  ['the account is overdue', { overdueAmount: '45.00' }],
  ['a payment is pending', { pendingPaymentId: 'payment-1' }],
])('disables Continue while %s', async (_condition, overrides) => {
  await renderOptions(overrides);

  expect(await findContinueButton()).toBeDisabled();
});

it('disables Continue while offline', async () => {
  const { network } = await renderOptions();
  await findContinueButton();

  await act(async () => network.setConnected(false));

  expect(await findContinueButton()).toBeDisabled();
});

it('shows why the last attempt was refused', async () => {
  await renderOptions({}, { conflictCode: 'class_full' });

  expect(await screen.findByText(/last spot has just gone/)).toBeOnTheScreen();
});

it('does not preselect the only class left after another one was refused', async () => {
  await renderOptions({}, { attemptedOptionId: 'class-thursday', conflictCode: 'class_full' });

  expect(await screen.findByRole('radio', { name: /Mondays/ })).not.toBeChecked();
});

it('explains an enrolment that can no longer be moved', async () => {
  const services = createTestServices();
  services.api.failWith(GET_OPTIONS, 'enrolment_not_movable', 409);

  await renderScreen(MoveClassScreen, { services, params: { enrolmentId } });

  expect(await screen.findByText(/can’t be moved/)).toBeOnTheScreen();
});

it('offers no Retry for an enrolment that can no longer be moved', async () => {
  const services = createTestServices();
  services.api.failWith(GET_OPTIONS, 'enrolment_not_movable', 409);

  await renderScreen(MoveClassScreen, { services, params: { enrolmentId } });

  await screen.findByText(/can’t be moved/);
  expect(screen.queryByRole('button', { name: 'Retry' })).not.toBeOnTheScreen();
});
