import type { Schema } from '../../src/services/apiTypes';
import { createServices } from '../../src/services/createServices';
import { createFakeAdapters, type FakeAdapters } from '../fakes/createFakeAdapters';
import { FakeApiClient } from '../fakes/FakeApiClient';
import { FakeSocket } from '../fakes/FakeSocket';
import { buildMembership, centre, user } from '../fixtures/session';

interface TestServicesOptions {
  /** Null leaves the stores as the adapters' storage has them: empty on a fresh install. */
  role?: Schema<'Membership'>['role'] | null;
  adapters?: FakeAdapters;
}

/** The real stores on a fake device, with the fake API client and socket. */
export function createTestServices({
  role = 'holder',
  adapters = createFakeAdapters(),
}: TestServicesOptions = {}) {
  const services = {
    ...createServices('https://api.test', adapters),
    ...adapters,
    api: new FakeApiClient(),
    socket: new FakeSocket(),
  };
  if (role) {
    const membership = buildMembership({ role });
    services.tokenStore.setState({ tokens: { accessToken: 'access', refreshToken: 'refresh' } });
    services.sessionStore.setState({
      centre,
      profile: { user, memberships: [membership] },
      membershipId: membership.id,
    });
  }
  return services;
}

export type TestServices = ReturnType<typeof createTestServices>;
