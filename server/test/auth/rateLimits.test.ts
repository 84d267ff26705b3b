import { describe, expect, it } from 'vitest';
import { consumeRateLimit } from '../../src/services/auth/rateLimits.js';
import { createTestCentre } from '../fixtures/centres.js';
import {
  NEW_PASSWORD,
  postPasswordReset,
  postRefresh,
  postSignIn,
  resetPassword,
} from '../fixtures/credentials.js';
import { buildNewUser, registerFamily } from '../fixtures/families.js';
import { emitMessage, uploadImage } from '../fixtures/messages.js';
import { connectSocket } from '../support/connectSocket.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer({ TRUSTED_PROXY_COUNT: '1' });
const centre = await createTestCentre(server);

function repeatConcurrently<Result>(count: number, sendRequest: () => PromiseLike<Result>) {
  return Promise.all(Array.from({ length: count }, sendRequest));
}

function failSignIns(email: string, count = 10) {
  return repeatConcurrently(count, () =>
    postSignIn(server, { email, password: 'wrong' }).expect(403),
  );
}

function reachAddressLimit(address: string) {
  return repeatConcurrently(1000, () => consumeRateLimit(server.context, 'clientAddress', address));
}

describe('the limit on wrong passwords', () => {
  it('refuses the correct password after 10 wrong ones', async () => {
    const family = await registerFamily(server, centre);
    await failSignIns(family.email.toUpperCase());

    const { body } = await postSignIn(server, family).expect(429);

    expect(body.code).toBe('rate_limited');
  });

  it('applies to an unknown email too', async () => {
    await failSignIns('nobody@example.com');

    await postSignIn(server, { email: 'nobody@example.com', password: 'wrong' }).expect(429);
  });

  it('ends 15 minutes after the first wrong one', async () => {
    await failSignIns('window@example.com');

    const { body } = await postSignIn(server, { email: 'window@example.com', password: 'wrong' });

    // The limiter reads the real clock, so allow a minute for the requests above.
    const remainingSeconds = Number(/resets in (\d+) seconds/.exec(body.message)?.[1]);
    expect(Math.ceil(remainingSeconds / 60)).toBe(15);
  });

  it('does not affect another user at the same client address', async () => {
    await failSignIns('neighbour@example.com');

    await postSignIn(server, await registerFamily(server, centre)).expect(200);
  });

  it('restarts after a correct password', async () => {
    const family = await registerFamily(server, centre);
    await failSignIns(family.email, 9);

    await postSignIn(server, family).expect(200);

    await failSignIns(family.email);
  });

  it('is lifted by a password reset', async () => {
    const family = await registerFamily(server, centre);
    await failSignIns(family.email);

    await resetPassword(server, family.email);

    await postSignIn(server, { ...family, password: NEW_PASSWORD }).expect(200);
  });
});

describe('the limits on emails', () => {
  it('refuses the sixth reset link in an hour', async () => {
    const requestLink = () =>
      server.api.post('/v1/auth/forgot-password').send({ email: 'often@example.com' });
    await repeatConcurrently(5, () => requestLink().expect(204));

    await requestLink().expect(429);
  });

  it('refuses the sixth resent confirmation in an hour', async () => {
    const { api } = await registerFamily(server, centre);
    await repeatConcurrently(5, () => api.post('/v1/profile/confirmation-email').expect(204));

    await api.post('/v1/profile/confirmation-email').expect(429);
  });

  it('refuses an email change after five resent confirmations', async () => {
    const { api, password } = await registerFamily(server, centre);
    await repeatConcurrently(5, () => api.post('/v1/profile/confirmation-email').expect(204));

    await api
      .put('/v1/profile/pending-email')
      .send({ email: buildNewUser().email, currentPassword: password })
      .expect(429);
  });
});

describe('the limits on messages', () => {
  it('refuses the 61st text in a minute', async () => {
    const socket = await connectSocket(server, await registerFamily(server, centre));
    const acknowledgements = await repeatConcurrently(60, () => emitMessage(socket, 'Hello'));
    expect(acknowledgements.filter(({ error }) => error)).toEqual([]);

    const { error } = await emitMessage(socket, 'Hello');

    expect(error?.code).toBe('rate_limited');
  });

  it('refuses the 11th image in a minute before decoding it', async () => {
    const family = await registerFamily(server, centre);
    const invalidImage = Buffer.from('not an image');
    await repeatConcurrently(10, () => uploadImage(family, invalidImage).expect(415));

    await uploadImage(family, invalidImage).expect(429);
  });
});

describe('the limit on a client address', () => {
  it('refuses only the forwarded address that reached it', async () => {
    const family = await registerFamily(server, centre);
    await reachAddressLimit('203.0.113.1');

    await postSignIn(server, family).set('X-Forwarded-For', '203.0.113.1').expect(429);
    await postSignIn(server, family).set('X-Forwarded-For', '203.0.113.2').expect(200);
  });

  it('also applies to registering, requesting a reset link and resetting', async () => {
    const address = '203.0.113.4';
    const newUser = buildNewUser();
    await reachAddressLimit(address);

    const requests = [
      server.api.post('/v1/auth/register').send({ ...newUser, centreId: centre.id }),
      server.api.post('/v1/auth/forgot-password').send({ email: newUser.email }),
      postPasswordReset(server, 'unknown'),
    ];
    const responses = await Promise.all(
      requests.map((request) => request.set('X-Forwarded-For', address)),
    );

    expect(responses.map(({ status }) => status)).toEqual([429, 429, 429]);
  });

  it('lets 50 families register and sign in together from one address', async () => {
    const families = await repeatConcurrently(50, () => registerFamily(server, centre));

    await Promise.all(families.map((family) => postSignIn(server, family).expect(200)));
  });

  it('does not affect members who are signed in at an address that reached it', async () => {
    const family = await registerFamily(server, centre);
    await reachAddressLimit('203.0.113.3');

    await family.api.get('/v1/home').set('X-Forwarded-For', '203.0.113.3').expect(200);
    await postRefresh(server, family.tokens).set('X-Forwarded-For', '203.0.113.3').expect(200);
  });
});
