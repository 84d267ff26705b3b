import { screen } from '@testing-library/react-native';
import { registerHolder } from '../stack/families';
import { createTestCentre } from './support/createTestCentre';
import { renderApp } from './support/renderApp';

it('stays signed in when the server rotated the tokens but its response was lost', async () => {
  const centre = await createTestCentre();
  const holder = await registerHolder(centre);
  const { refreshToken } = holder.tokens;
  await holder.api.request('POST /v1/auth/refresh', { body: { refreshToken } });

  await renderApp(centre, {
    user: { ...holder, tokens: { accessToken: 'expired', refreshToken } },
  });

  expect(await screen.findByRole('button', { name: /new award/ })).toBeOnTheScreen();
});
