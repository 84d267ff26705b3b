import { act, render, screen, waitFor } from '@testing-library/react-native';
import {
  buildAuthResponse,
  buildMembership,
  centre,
  otherCentre,
  user,
} from '../../test/fixtures/session';
import { createTestServices, type TestServices } from '../../test/support/createTestServices';
import { fillFields } from '../../test/support/fillFields';
import { pressButton } from '../../test/support/pressButton';
import { AppProviders } from '../providers/AppProviders';
import { RootNavigator } from './RootNavigator';

const RESET_URL = 'lapwing://reset-password?token=secret';
const REGISTRATION = {
  'First name': 'Anna',
  'Last name': 'Clarke',
  Phone: user.phone,
  Email: user.email,
  Password: 'long enough',
};

function createSignedOutServices() {
  const services = createTestServices({ role: null });
  services.sessionStore.setState({ centre });
  return services;
}

async function renderNavigator(services: TestServices) {
  render(
    <AppProviders services={services}>
      <RootNavigator />
    </AppProviders>,
  );
  await act(async () => {});
}

const findHeading = (name: string) => screen.findByRole('heading', { name });

async function signIn() {
  await fillFields({ Email: user.email, Password: 'long enough' });
  await pressButton('Sign in');
}

async function submitNewPassword() {
  await fillFields({ 'New password': 'long enough' });
  await pressButton('Save and sign in');
}

describe('signing in', () => {
  it('opens the membership at the chosen centre', async () => {
    const services = createSignedOutServices();
    const otherMembership = buildMembership({ id: 'membership-other', centre: otherCentre });
    services.api.respondTo(
      'POST /v1/auth/sign-in',
      buildAuthResponse([otherMembership, buildMembership()]),
    );
    await renderNavigator(services);

    await signIn();

    await findHeading('Hello, Anna');
    expect(screen.getByText(centre.name)).toBeOnTheScreen();
  });

  it('joins the chosen centre only after the user accepts the offer', async () => {
    const services = createSignedOutServices();
    services.api.respondTo('POST /v1/auth/sign-in', buildAuthResponse([]));
    services.api.respondTo('POST /v1/profile/memberships', buildAuthResponse().profile);
    await renderNavigator(services);
    await signIn();
    await findHeading('Join Riverside Leisure Centre?');
    expect(services.api.getInputs('POST /v1/profile/memberships')).toEqual([]);

    await pressButton('Join this centre');

    expect(await findHeading('Hello, Anna')).toBeOnTheScreen();
  });
});

describe('registering', () => {
  it('leads straight to Home', async () => {
    const services = createSignedOutServices();
    services.api.respondTo('POST /v1/auth/register', buildAuthResponse());
    await renderNavigator(services);
    await pressButton('Register');

    await fillFields(REGISTRATION);
    await pressButton('Create account');

    expect(await findHeading('Hello, Anna')).toBeOnTheScreen();
  });

  it.each([
    ['Sign in', 'Sign in'],
    ['Reset password', 'Forgot password'],
  ])('offers "%s" with a known email filled in', async (buttonName, heading) => {
    const services = createSignedOutServices();
    services.api.failWith('POST /v1/auth/register', 'email_taken', 409);
    await renderNavigator(services);
    await pressButton('Register');
    await fillFields(REGISTRATION);
    await pressButton('Create account');

    await pressButton(buttonName);

    await findHeading(heading);
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(user.email);
  });
});

describe('a reset link', () => {
  it('is not opened again after it has signed the user in', async () => {
    const services = createSignedOutServices();
    services.links.initialUrl = RESET_URL;
    services.api.respondTo('POST /v1/auth/reset-password', buildAuthResponse());
    await renderNavigator(services);

    await submitNewPassword();

    expect(await findHeading('Hello, Anna')).toBeOnTheScreen();
  });

  it('returns to Home when the user was already signed in', async () => {
    const services = createTestServices();
    services.api.respondTo('POST /v1/auth/reset-password', buildAuthResponse());
    await renderNavigator(services);

    await act(async () => services.links.openUrl(RESET_URL));
    await submitNewPassword();

    expect(await findHeading('Hello, Anna')).toBeOnTheScreen();
  });

  it('offers a new link when it has expired', async () => {
    const services = createSignedOutServices();
    services.links.initialUrl = RESET_URL;
    services.api.failWith('POST /v1/auth/reset-password', 'link_invalid', 410);
    await renderNavigator(services);
    await submitNewPassword();

    await pressButton('Get a new link');

    expect(await findHeading('Forgot password')).toBeOnTheScreen();
  });
});

describe('the end of a session', () => {
  it('explains a forced sign-out on Sign in', async () => {
    const services = createTestServices();
    await renderNavigator(services);

    await act(async () => services.session.endSession('forced'));

    expect(await screen.findByText(/You’ve been signed out/)).toBeOnTheScreen();
  });

  it('revokes an offline sign-out once the phone reconnects', async () => {
    const services = createTestServices();
    services.api.respondTo('POST /v1/auth/sign-out', undefined);
    services.network.setConnected(false);
    await renderNavigator(services);
    await act(async () => services.session.endSession('voluntary'));

    await act(async () => services.network.setConnected(true));

    await waitFor(() => expect(services.tokenStore.getState().tokensToRevoke).toEqual([]));
    expect(services.api.getInputs('POST /v1/auth/sign-out')).toEqual([
      { body: { refreshToken: 'refresh' } },
    ]);
  });

  it('leaves a membership that ended while the app was in the background', async () => {
    const services = createTestServices({ role: 'relative' });
    await renderNavigator(services);
    act(() => services.foreground.setInForeground(false));
    services.api.respondTo('GET /v1/profile', { user, memberships: [] });

    await act(async () => services.foreground.setInForeground(true));

    expect(await findHeading('You no longer have access to that account')).toBeOnTheScreen();
  });

  it('reloads the profile on return to the foreground when no membership is open', async () => {
    const services = createTestServices();
    services.session.setProfile({ user, memberships: [] });
    await renderNavigator(services);
    act(() => services.foreground.setInForeground(false));

    await act(async () => services.foreground.setInForeground(true));

    expect(services.api.getInputs('GET /v1/profile')).toHaveLength(2);
  });

  it('leaves a membership that the reloaded profile no longer has', async () => {
    const services = createTestServices({ role: 'relative' });
    services.api.respondTo('GET /v1/profile', { user, memberships: [] });

    await renderNavigator(services);

    expect(await findHeading('You no longer have access to that account')).toBeOnTheScreen();
  });
});
