import { act, render } from '@testing-library/react-native';
import { App } from '../../../src/App';
import { createServices } from '../../../src/services/createServices';
import { createFakeAdapters, type FakeAdapters } from '../../fakes/createFakeAdapters';
import type { TestCentre } from '../../stack/centres';
import type { TestUser } from '../../stack/families';

interface RenderAppOptions {
  /** Without it the app starts as the adapters' storage has it: a fresh install by default. */
  user?: TestUser;
  adapters?: FakeAdapters;
}

/** Renders the whole app on a fake device, with the real API and socket clients. */
export async function renderApp(
  centre: TestCentre,
  { user, adapters = createFakeAdapters() }: RenderAppOptions = {},
) {
  // A real server answers at any time, so updates cannot be confined to act() calls.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });

  const clock = { now: () => new Date() };
  const services = createServices(centre.urls.apiUrl, { ...adapters, clock });
  if (user) {
    const { tokens, profile, membership } = user;
    services.tokenStore.setState({ tokens });
    services.sessionStore.setState({
      centre: membership.centre,
      profile,
      membershipId: membership.id,
    });
    services.preferencesStore.setState({ hasSeenIntroduction: true });
  }
  render(<App services={services} />);
  // Lets the stores hydrate.
  await act(async () => {});
  return { adapters, services };
}
