import { createHash } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import type { TokenPair } from '../../src/models/schemas/auth.js';
import { authSessions, users } from '../../src/models/tables/users.js';
import { deleteExpiredTokens } from '../../src/services/auth/deleteExpiredTokens.js';
import { createTestCentre } from '../fixtures/centres.js';
import { postRefresh, postSignIn, signOut } from '../fixtures/credentials.js';
import { registerFamily } from '../fixtures/families.js';
import { connectSocket, waitForDisconnect } from '../support/connectSocket.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const centre = await createTestCentre(server);

async function refreshTokens(tokens: TokenPair): Promise<TokenPair> {
  return (await postRefresh(server, tokens).expect(200)).body;
}

function getProfile({ accessToken }: TokenPair) {
  return server.api.get('/v1/profile').auth(accessToken, { type: 'bearer' });
}

describe('POST /v1/auth/sign-in', () => {
  it('ignores case and spaces around the email', async () => {
    const { userId, password } = await registerFamily(server, centre, {
      email: 'gran@example.com',
    });

    const { body } = await postSignIn(server, { email: ' Gran@Example.com', password }).expect(200);

    expect(body.profile.user.id).toBe(userId);
  });

  it('answers a wrong password and an unknown email alike', async () => {
    const { email } = await registerFamily(server, centre);

    const wrongPassword = await postSignIn(server, { email, password: 'wrong' }).expect(403);
    const unknownEmail = await postSignIn(server, {
      email: 'nobody@example.com',
      password: 'wrong',
    }).expect(403);

    expect(unknownEmail.body).toEqual(wrongPassword.body);
  });

  it('accepts a password whose accents are composed differently', async () => {
    const { email } = await registerFamily(server, centre, { password: 'caf\u00e9 au lait' });

    await postSignIn(server, { email, password: 'cafe\u0301 au lait' }).expect(200);
  });

  it('stores the password as an Argon2id hash', async () => {
    const { userId } = await registerFamily(server, centre);

    const [user] = await server.context.db.select().from(users).where(eq(users.id, userId));

    expect(user?.passwordHash).toMatch(/^\$argon2id\$/);
  });

  it('issues an access token that expires after 15 minutes', async () => {
    const { tokens } = await registerFamily(server, centre);

    server.clock.setTime('2027-01-04T09:14:59Z');
    await getProfile(tokens).expect(200);
    server.clock.setTime('2027-01-04T09:15:00Z');
    await getProfile(tokens).expect(401);
  });
});

describe('POST /v1/auth/refresh', () => {
  it('replaces an expired access token', async () => {
    const { tokens } = await registerFamily(server, centre);
    server.clock.setTime('2027-03-01T09:00:00Z');

    await getProfile(await refreshTokens(tokens)).expect(200);
  });

  it('accepts a token again when its response was lost', async () => {
    const { tokens } = await registerFamily(server, centre);
    await refreshTokens(tokens);

    const retriedTokens = await refreshTokens(tokens);

    await postRefresh(server, retriedTokens).expect(200);
  });

  it('ends the auth session when a token is reused after its successor', async () => {
    const { tokens } = await registerFamily(server, centre);
    const latestTokens = await refreshTokens(await refreshTokens(tokens));

    await postRefresh(server, tokens).expect(401);

    await postRefresh(server, latestTokens).expect(401);
    await getProfile(latestTokens).expect(401);
  });

  it('accepts only one of two successors that are used together', async () => {
    const { tokens } = await registerFamily(server, centre);
    const successors = [await refreshTokens(tokens), await refreshTokens(tokens)];

    const responses = await Promise.all(successors.map((pair) => postRefresh(server, pair)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 401]);
  });

  it.each([
    [179, '2027-07-02T09:00:00Z', 200],
    [180, '2027-07-03T09:00:00Z', 401],
  ])('after %i days, at %s, answers %i', async (_dayCount, time, expectedStatus) => {
    const { tokens } = await registerFamily(server, centre);
    server.clock.setTime(time);

    await postRefresh(server, tokens).expect(expectedStatus);
  });

  it('stores the issued token as its SHA-256 hash', async () => {
    const { tokens } = await registerFamily(server, centre);

    const { refreshToken } = await refreshTokens(tokens);

    const { rows } = await server.context.pool.query('select token_hash from refresh_tokens');
    expect(rows).toContainEqual({
      token_hash: createHash('sha256').update(refreshToken).digest('hex'),
    });
  });
});

describe('POST /v1/auth/sign-out', () => {
  it('revokes the access token and the refresh token', async () => {
    const { tokens } = await registerFamily(server, centre);

    await signOut(server, tokens);

    await getProfile(tokens).expect(401);
    await postRefresh(server, tokens).expect(401);
  });

  it("closes the auth session's socket", async () => {
    const family = await registerFamily(server, centre);
    const disconnection = waitForDisconnect(await connectSocket(server, family));

    await signOut(server, family.tokens);

    expect(await disconnection).toBe('io server disconnect');
  });

  it("keeps the user's other auth sessions", async () => {
    const family = await registerFamily(server, centre);
    const { body } = await postSignIn(server, family).expect(200);

    await signOut(server, family.tokens);

    await getProfile(body.tokens).expect(200);
  });

  it('answers 204 for an unknown token', async () => {
    await server.api.post('/v1/auth/sign-out').send({ refreshToken: 'unknown' }).expect(204);
  });
});

describe('deleteExpiredTokens', () => {
  it('deletes an expired auth session and keeps a current one', async () => {
    const family = await registerFamily(server, centre);
    server.clock.setTime('2027-08-01T09:00:00Z');
    const { body } = await postSignIn(server, family).expect(200);

    await deleteExpiredTokens(server.context);

    expect(
      await server.context.db.$count(authSessions, eq(authSessions.userId, family.userId)),
    ).toBe(1);
    await postRefresh(server, body.tokens).expect(200);
  });
});
