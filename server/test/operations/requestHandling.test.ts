import { afterEach, describe, expect, it, vi } from 'vitest';
import { createTestCentre } from '../fixtures/centres.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

afterEach(() => vi.restoreAllMocks());

describe('a JSON response', () => {
  it('forbids HTTP caches to store it', async () => {
    const { code } = await createTestCentre(server);

    await server.api.get(`/v1/centre-codes/${code}`).expect('Cache-Control', 'no-store');
  });
});

describe('the log', () => {
  it('describes a request by its id and route pattern, not its URL', async () => {
    const { code } = await createTestCentre(server);
    const logInfo = vi.spyOn(server.context.logger, 'info');

    const { headers } = await server.api.get(`/v1/centre-codes/${code}`);

    const expectedFields = {
      reqId: headers['x-request-id'],
      method: 'GET',
      route: '/v1/centre-codes/:code',
      status: 200,
      responseTime: expect.any(Number),
    };
    await vi.waitFor(() =>
      expect(logInfo).toHaveBeenCalledWith(expectedFields, 'request completed'),
    );
  });

  it('gives an unexpected error the id of its request', async () => {
    const logError = vi.spyOn(server.context.logger, 'error').mockReturnValue();
    vi.spyOn(server.context.pool, 'query').mockRejectedValue(new Error('Connection refused'));

    const { headers } = await server.api.get('/v1/centre-codes/ANY').expect(500);

    expect(logError).toHaveBeenCalledWith(
      { reqId: headers['x-request-id'], err: expect.any(Error) },
      'Request failed',
    );
  });
});
