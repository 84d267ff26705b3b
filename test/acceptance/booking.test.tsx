import { screen, userEvent } from '@testing-library/react-native';
import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { fillClass, payOnHostedPage, raiseOverdueInvoice } from '../stack/billing';
import { addStudent, registerHolder, setLevel } from '../stack/families';
import { publishClass, publishProgram } from '../stack/timetable';
import { pressButton } from '../support/pressButton';
import { createTestCentre } from './support/createTestCentre';
import { renderApp } from './support/renderApp';

/** One program with one class of ten sessions at 15.00, and a holder whose only student is Mia. */
async function setUpFamily({ hasLevel = true } = {}) {
  const centre = await createTestCentre();
  const program = await publishProgram(centre);
  const testClass = await publishClass(centre, program);
  const user = await registerHolder(centre);
  const student = await addStudent(user);
  if (hasLevel) {
    await setLevel(centre, student.id, program.level.id);
  }
  return { centre, program, testClass, user, student };
}

/** A phone whose owner pays with `cardId` on every hosted page. */
function createPayingAdapters(cardId: Parameters<typeof payOnHostedPage>[1]) {
  const adapters = createFakeAdapters();
  adapters.linkOpener.openPaymentPage.mockImplementation(
    async (url) => void (await payOnHostedPage(url, cardId)),
  );
  return adapters;
}

async function openLevelCheck() {
  await pressButton('Book a class');
  await pressButton('Continue');
  await screen.findByText('Step 2 of 5');
  await pressButton('Continue');
}

async function openClassList() {
  await openLevelCheck();
  await screen.findByText('Mia is at Stage 2');
  await pressButton('Continue');
}

async function payOverdueInvoice() {
  await pressButton('Book a class');
  await screen.findByText('Step 1 of 5');
  await pressButton('Pay now');
  await pressButton('Pay £45.00');
}

it('4. Assessment needed: a student with no level gets a request and no classes', async () => {
  const { centre, user, student } = await setUpFamily({ hasLevel: false });
  await renderApp(centre, { user });

  await openLevelCheck();

  expect(await screen.findByText('Mia needs a level assessment first')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Continue' })).not.toBeOnTheScreen();
  const { items } = await centre.staff.request('GET /v1/staff/assessments');
  expect(items).toMatchObject([{ status: 'requested', student: { id: student.id } }]);
});

it('5. Full class hidden: a class of 8 with 8 enrolments is not listed', async () => {
  const { centre, program, user } = await setUpFamily();
  const fullClass = await publishClass(centre, program, {
    instructor: 'Tom Ellis',
    startsInHours: 72,
  });
  await fillClass(centre, fullClass);
  await renderApp(centre, { user });

  await openClassList();

  expect(await screen.findByRole('radio', { name: /Priya Nair/ })).toBeOnTheScreen();
  expect(screen.queryByText(/Tom Ellis/)).not.toBeOnTheScreen();
});

it('6. Upfront price: 10 sessions at 15.00 cost 150.00', async () => {
  const { centre, user } = await setUpFamily();
  await renderApp(centre, { user });
  await openClassList();

  await userEvent.press(await screen.findByRole('tab', { name: 'Whole term' }));

  expect(screen.getByRole('radio', { name: '£150.00' })).toHaveTextContent(/10 lessons/);
});

it('9. Overdue block: the banner blocks booking', async () => {
  const { centre, user } = await setUpFamily();
  await raiseOverdueInvoice(centre, user);
  await renderApp(centre, { user });

  await pressButton('Book a class');

  await screen.findByRole('radio', { name: /Mia/, checked: true });
  expect(await screen.findByText('£45.00 is overdue')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

it('9. Overdue block: a successful payment unblocks booking', async () => {
  const { centre, user } = await setUpFamily();
  await raiseOverdueInvoice(centre, user);
  await renderApp(centre, { user, adapters: createPayingAdapters('succeeds') });

  await payOverdueInvoice();
  await pressButton('Done');

  expect(
    await screen.findByRole('button', { name: 'Continue', disabled: false }),
  ).toBeOnTheScreen();
});

it('9. Overdue block: a declined payment leaves booking blocked', async () => {
  const { centre, user } = await setUpFamily();
  await raiseOverdueInvoice(centre, user);
  await renderApp(centre, { user, adapters: createPayingAdapters('declines') });

  await payOverdueInvoice();
  await screen.findByText('Your card was declined');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Continue' })).toBeDisabled();
});

it('shows a term in Schedule once it is paid on the hosted page', async () => {
  const { centre, user } = await setUpFamily();
  await renderApp(centre, { user, adapters: createPayingAdapters('succeeds') });
  await openClassList();
  await screen.findByText('10 lessons × £15.00');

  await pressButton('Continue');
  await pressButton('Pay £150.00');
  await pressButton('View schedule');

  expect(await screen.findByRole('heading', { name: 'Schedule' })).toBeOnTheScreen();
  expect(await screen.findAllByText('Swimming · Stage 2')).not.toHaveLength(0);
});

it('explains and reloads the list when the class fills before paying', async () => {
  const { centre, testClass, user } = await setUpFamily();
  await renderApp(centre, { user });
  await openClassList();
  await screen.findByText('10 lessons × £15.00');
  await pressButton('Continue');
  await fillClass(centre, testClass);

  await pressButton('Pay £150.00');

  expect(await screen.findByText(/the last spot has just gone/)).toBeOnTheScreen();
  expect(await screen.findByText('No spots right now')).toBeOnTheScreen();
});
