import { screen, userEvent } from '@testing-library/react-native';
import { bookClass } from '../stack/billing';
import { addStudent, registerHolder, setLevel } from '../stack/families';
import { publishClass, publishProgram } from '../stack/timetable';
import { openTab } from '../support/openTab';
import { pressButton } from '../support/pressButton';
import { createTestCentre } from './support/createTestCentre';
import { renderApp } from './support/renderApp';

/** Mia has one lesson, 48 hours away. A class at her level meets a day later in the Main Pool. */
async function createBookedFamily() {
  const centre = await createTestCentre({ absenceCutoffHours: 24 });
  const holder = await registerHolder(centre);
  const program = await publishProgram(centre);
  const mia = await addStudent(holder);
  await setLevel(centre, mia.id, program.level.id);
  const ownClass = await publishClass(centre, program, { startsInHours: 48, sessionCount: 1 });
  await bookClass(holder, mia.id, ownClass);
  await publishClass(centre, program, { startsInHours: 72, sessionCount: 1, venue: 'Main Pool' });
  return { centre, holder };
}

it('7. Absence before cutoff: three taps from Home report it and earn one credit', async () => {
  const { centre, holder } = await createBookedFamily();
  await renderApp(centre, { user: holder });

  await pressButton(/Swimming · Stage 2/);
  await pressButton('Report absence');
  await pressButton('Confirm absence');

  expect(await screen.findByText('Mia has a make-up credit')).toBeOnTheScreen();
  expect(screen.getByText('Absence reported')).toBeOnTheScreen();
  expect(await holder.api.request('GET /v1/schedule')).toMatchObject([
    { state: 'absent_notified' },
  ]);
  expect(await holder.api.request('GET /v1/credits')).toMatchObject([{ status: 'available' }]);
});

it('books the make-up in three more taps after reporting an absence', async () => {
  const { centre, holder } = await createBookedFamily();
  await renderApp(centre, { user: holder });
  await pressButton(/Swimming · Stage 2/);
  await pressButton('Report absence');
  await pressButton('Confirm absence');

  await pressButton('Book make-up');
  await userEvent.press(await screen.findByRole('radio', { name: /Main Pool/ }));
  await pressButton('Confirm make-up');

  await screen.findByRole('button', { name: 'Done' });
  expect(await holder.api.request('GET /v1/credits')).toMatchObject([{ status: 'used' }]);
});

it('8. Make-up booking: the credit shows as used and the session appears in Schedule', async () => {
  const { centre, holder } = await createBookedFamily();
  for (const { attendanceId } of await holder.api.request('GET /v1/schedule')) {
    await holder.api.request('PUT /v1/attendances/{attendanceId}/absence', {
      path: { attendanceId },
      body: {},
    });
  }
  await renderApp(centre, { user: holder });
  await pressButton(/1 make-up credit/);

  await pressButton('Book make-up');
  await userEvent.press(await screen.findByRole('radio', { name: /Main Pool/ }));
  await pressButton('Confirm make-up');
  await pressButton('Done');

  expect(await screen.findByText(/^Used for /)).toBeOnTheScreen();
  await pressButton('Back');
  await openTab('Schedule');
  expect(await screen.findByRole('button', { name: 'Make-up' })).toHaveTextContent(/Main Pool/);
});
