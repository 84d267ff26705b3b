import { screen, userEvent } from '@testing-library/react-native';
import licences from '../../../assets/licences.json';
import { dependencies } from '../../../package.json';
import { createTestServices } from '../../../test/support/createTestServices';
import { renderScreen } from '../../../test/support/renderScreen';
import { LicencesScreen } from './LicencesScreen';

it('shows a licence’s text when its row is pressed', async () => {
  await renderScreen(LicencesScreen, { services: createTestServices() });

  await userEvent.press(screen.getByText('zustand'));

  expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
});

it('lists every production dependency (`npm run generate:licences` updates the list)', () => {
  const listedNames = licences.packages.map(({ name }) => name);

  expect(listedNames).toEqual(expect.arrayContaining(Object.keys(dependencies)));
});
