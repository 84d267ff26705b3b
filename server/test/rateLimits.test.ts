import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { consumeRateLimit, RATE_LIMITS } from '../src/services/auth/rateLimits.js';
import { createTestCentre } from './fixtures/centres.js';
import { postRefresh, postSignIn, requestResetToken } from './fixtures/credentials.js';
import { registerFamily } from './fixtures/families.js';
import { emitMessage } from './fixtures/messages.js';
import { connectSocket } from './support/connectSocket.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer({ TRUSTED_PROXY_COUNT: '1' });
const centre = await createTestCentre(server);

function repeatConcurrently<Result>(count: number, sendRequest: () => PromiseLike<Result>) {
  return Promise.all(Array.from({ length: count }, sendRequest));
}

function failSignIns(email: string, count = RATE_LIMITS.password.points) {
  return repeatConcurrently(count, () =>
    postSignIn(server, { email, password: 'wrong' }).expect(403),
  );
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

  it('does not affect another user at the same client address', async () => {
    await failSignIns('neighbour@example.com');

    await postSignIn(server, await registerFamily(server, centre)).expect(200);
  });

  it('restarts after a correct password', async () => {
    const family = await registerFamily(server, centre);
    await failSignIns(family.email, RATE_LIMITS.password.points - 1);

    await postSignIn(server, family).expect(200);

    await failSignIns(family.email);
  });

  it('is lifted by a password reset', async () => {
    const family = await registerFamily(server, centre);
    await failSignIns(family.email);
    const token = await requestResetToken(server, family.email);

    await server.api
      .post('/v1/auth/reset-password')
      .send({ token, password: 'long enough' })
      .expect(200);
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
});

describe('the limits on messages', () => {
  it('refuses the 61st text in a minute', async () => {
    const socket = await connectSocket(server, await registerFamily(server, centre));
    await repeatConcurrently(60, () => emitMessage(socket, 'Hello'));

    const { error } = await emitMessage(socket, 'Hello');

    expect(error?.code).toBe('rate_limited');
  });

  it('refuses the 11th image in a minute before decoding it', async () => {
    const { api } = await registerFamily(server, centre);
    const uploadImage = () =>
      api
        .post('/v1/image-messages')
        .field('clientId', randomUUID())
        .attach('image', Buffer.from('not an image'), 'photo.jpg');
    await repeatConcurrently(10, () => uploadImage().expect(415));

    await uploadImage().expect(429);
  });
});

describe('the limit on a client address', () => {
  it('refuses only the forwarded address that reached it', async () => {
    const family = await registerFamily(server, centre);
    await repeatConcurrently(RATE_LIMITS.clientAddress.points, () =>
      consumeRateLimit(server.context, 'clientAddress', '203.0.113.1'),
    );

    await postSignIn(server, family).set('X-Forwarded-For', '203.0.113.1').expect(429);
    await postSignIn(server, family).set('X-Forwarded-For', '203.0.113.2').expect(200);
  });

  it('lets 50 families register and sign in together from one address', async () => {
    const families = await repeatConcurrently(50, () => registerFamily(server, centre));

    await Promise.all(families.map((family) => postSignIn(server, family).expect(200)));
  });

  it('does not affect members who are signed in at an address that reached it', async () => {
    const family = await registerFamily(server, centre);
    await repeatConcurrently(RATE_LIMITS.clientAddress.points, () =>
      consumeRateLimit(server.context, 'clientAddress', '203.0.113.3'),
    );

    await family.api.get('/v1/home').set('X-Forwarded-For', '203.0.113.3').expect(200);
    await postRefresh(server, family.tokens).set('X-Forwarded-For', '203.0.113.3').expect(200);
  });
});
