import { describe, expect, it, vi } from 'vitest';
import { createTestCentre } from '../fixtures/centres.js';
import { startTestServer } from '../support/testServer.js';

const METRICS_TOKEN = 'test-only-metrics-0123456789abcdefghij';
const FINGERPRINT = Array(32).fill('AB').join(':');

const server = await startTestServer({
  METRICS_TOKEN,
  IOS_APP_ID: 'ABCDE12345.app.lapwing.members',
  ANDROID_CERT_FINGERPRINTS: `${FINGERPRINT}, ${FINGERPRINT}`,
});
const unconfiguredServer = await startTestServer();

const getMetrics = (token = METRICS_TOKEN) =>
  server.api.get('/metrics').auth(token, { type: 'bearer' });

describe('probes', () => {
  it.each(['/health', '/ready'])('%s succeeds while the database answers', async (path) => {
    await server.api.get(path).expect(200);
  });

  it('only /ready fails while the database does not answer', async ({ onTestFinished }) => {
    const querySpy = vi.spyOn(server.context.pool, 'query').mockRejectedValue(new Error('Offline'));
    onTestFinished(() => querySpy.mockRestore());

    await server.api.get('/ready').expect(503);
    await server.api.get('/health').expect(200);
  });
});

describe('metrics', () => {
  it('refuse a request without the token', async () => {
    await server.api.get('/metrics').expect(401);
    await getMetrics('wrong').expect(401);
  });

  it('label a request with its route pattern, not its URL', async () => {
    const { code } = await createTestCentre(server);
    await server.api.get(`/v1/centre-codes/${code}`).expect(200);

    const { text } = await getMetrics().expect(200);

    expect(text).toContain('_count{method="GET",route="/v1/centre-codes/:code",status="200"} 1');
    expect(text).not.toContain(code);
  });

  it('count the jobs that are due', async () => {
    await server.api.post('/v1/auth/forgot-password').send({ email: 'sam@example.com' });

    expect((await getMetrics()).text).toContain('lapwing_jobs_due 1');
  });
});

describe('the request id', () => {
  const getRequestId = async (sentId: string) =>
    (await server.api.get('/unknown').set('X-Request-Id', sentId)).headers['x-request-id'];

  it("is the proxy's when it sends one", async () => {
    expect(await getRequestId('proxy-0123456789')).toBe('proxy-0123456789');
  });

  it('is generated when the sent one is malformed', async () => {
    expect(await getRequestId('<not an id>')).toMatch(/^[0-9a-f-]{36}$/);
  });
});

describe('app link files', () => {
  it('give iOS the app id and the emailed paths', async () => {
    const { body } = await server.api.get('/.well-known/apple-app-site-association').expect(200);

    expect(body.applinks.details).toEqual([
      {
        appIDs: ['ABCDE12345.app.lapwing.members'],
        components: [{ '/': '/invitation' }, { '/': '/reset-password' }],
      },
    ]);
  });

  it('give Android the package and every fingerprint', async () => {
    const { body } = await server.api.get('/.well-known/assetlinks.json').expect(200);

    expect(body[0].target).toMatchObject({
      package_name: 'app.lapwing.members',
      sha256_cert_fingerprints: [FINGERPRINT, FINGERPRINT],
    });
  });
});

it.each(['/metrics', '/.well-known/apple-app-site-association', '/.well-known/assetlinks.json'])(
  '%s does not exist without its setting',
  async (path) => {
    await unconfiguredServer.api.get(path).expect(404);
  },
);

describe('the API reference', () => {
  it('loads every asset from this server', async () => {
    const { text } = await server.api.get('/docs').expect(200);
    const urls = [...text.matchAll(/(?:src|href)="(.*?)"/g)].map(([, url = '']) => url);

    expect(urls).toHaveLength(4);
    for (const url of urls) {
      expect(url).toMatch(/^\/\w/);
      await server.api.get(url).expect(200);
    }
  });

  it('serves the OpenAPI file', async () => {
    const { body } = await server.api.get('/openapi.json').expect(200);

    expect(body.paths).toHaveProperty(['/v1/staff/centre']);
  });
});
