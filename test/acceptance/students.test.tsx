import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { registerHolder } from '../stack/families';
import { pressButton } from '../support/pressButton';
import { createTestCentre } from './support/createTestCentre';
import { renderApp } from './support/renderApp';

it('3. Add a student: Mia appears in the Book class student picker', async () => {
  const centre = await createTestCentre();
  await renderApp(centre, { user: await registerHolder(centre) });

  await pressButton('Add a student');
  await userEvent.type(await screen.findByLabelText('First name'), 'Mia');
  await pressButton(/Date of birth/);
  fireEvent.changeText(await screen.findByLabelText('Date of birth picker'), '2017-03-02');
  await pressButton('Add student');
  await pressButton('Book a class');

  expect(await screen.findByRole('radio', { name: /Mia Clarke/ })).toBeOnTheScreen();
});
