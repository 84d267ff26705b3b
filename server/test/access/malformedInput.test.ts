import { describe, expect, it } from 'vitest';
import { eventHandlers } from '../../src/realtime/eventHandlers.js';
import { connectSocket, waitForDisconnect } from '../support/connectSocket.js';
import { startGatewayServer } from '../support/startGatewayServer.js';
import { createAccessScenario } from './accessScenario.js';
import {
  listExtremeValues,
  listInvalidValues,
  type ListValues,
  listVariants,
} from './inputVariants.js';
import { type Operation, operations } from './operations.js';
import { buildInput, buildValue, getOwnerClient, sendRequest } from './requests.js';

const SCHEMA_NAME_BY_EVENT = { 'message:new': 'NewMessage', 'message:read': 'ReadMark' };

const { server } = await startGatewayServer();
const scenario = await createAccessScenario(server);

/** Sends every variant of the operation's input as its owner. */
async function sendVariants(
  operation: Operation,
  listValues: ListValues,
  targetScenario = scenario,
) {
  const results = [];
  for (const [part, schema] of Object.entries(operation.schemas)) {
    const isJson = part === 'body' && operation.mediaType === 'application/json';
    const input = buildInput(operation, targetScenario);
    const validValue = input[part as keyof typeof input];
    for (const variant of listVariants(schema, validValue, (field) => listValues(field, isJson))) {
      const client = getOwnerClient(operation, targetScenario);
      const { status } = await sendRequest(client, operation, { ...input, [part]: variant.value });
      results.push({ input: `${part}${variant.label}`, status });
    }
  }
  return results;
}

describe('an operation', () => {
  it.each(operations)('$operationId answers invalid values with a 4xx', async (operation) => {
    const results = await sendVariants(operation, listInvalidValues);

    expect(results.filter(({ status }) => status < 400 || status >= 500)).toEqual([]);
  });

  it.each(operations.filter(({ mediaType }) => mediaType))(
    '$operationId answers an unparsable or oversized body with a 4xx',
    async (operation) => {
      const input = { ...buildInput(operation, scenario), body: undefined };
      for (const body of ['{"a":', 'null', JSON.stringify({ text: 'x'.repeat(200_000) })]) {
        const { status } = await sendRequest(getOwnerClient(operation, scenario), operation, input)
          .type(operation.mediaType ?? '')
          .send(body);

        expect([400, 413]).toContain(status);
      }
    },
  );

  it.each(operations)('$operationId answers extreme values with no 5xx', async (operation) => {
    const targetScenario =
      operation.method === 'get' ? scenario : await createAccessScenario(server);

    const results = await sendVariants(operation, listExtremeValues, targetScenario);

    expect(results.filter(({ status }) => status >= 500)).toEqual([]);
  });
});

describe('a web page', () => {
  it.each(['/invitation', '/reset-password', '/confirm-deletion', '/c'])(
    '%s answers a malformed link with a 4xx',
    async (path) => {
      for (const suffix of ['/%00', '/%E0%A4', '?token=%00', '?token=a&token=b']) {
        expect([400, 404], suffix).toContain((await server.api.get(path + suffix)).status);
      }
    },
  );

  it.each(['/reset-password', '/confirm-email', '/delete-account', '/confirm-deletion'])(
    '%s answers a malformed form with a 4xx',
    async (path) => {
      for (const form of ['', 'email=%00&password=%00', 'email=a&email=b', 'x'.repeat(200_000)]) {
        expect([400, 413]).toContain((await server.api.post(path).type('form').send(form)).status);
      }
    },
  );
});

describe('a socket', () => {
  it('has a schema for every event that the server handles', () => {
    expect([...eventHandlers.keys()], 'Add the event to SCHEMA_NAME_BY_EVENT').toEqual(
      Object.keys(SCHEMA_NAME_BY_EVENT),
    );
  });

  it.each(Object.entries(SCHEMA_NAME_BY_EVENT))(
    'acknowledges each invalid %s with an error',
    async (eventName, schemaName) => {
      const socket = await connectSocket(server, scenario.family);
      const schema = { $ref: `#/components/schemas/${schemaName}` };
      const variants = listVariants(schema, buildValue(eventName, schema, {}), (field) => [
        ...listInvalidValues(field, true),
        null,
        Buffer.from('binary'),
      ]);

      for (const { label, value } of variants) {
        const { error } = await socket.emitWithAck(eventName, value);
        expect(error?.code, label).toBe('invalid_input');
      }
    },
  );

  it('is closed by a frame above the size limit', async () => {
    const socket = await connectSocket(server, scenario.family);
    const disconnection = waitForDisconnect(socket);

    socket.emit('message:new', { body: 'x'.repeat(2_000_000) });

    expect(await disconnection).toMatch(/^transport/);
  });

  it.each(['a\0b', 'x'.repeat(10_000), 1, {}, null])(
    'refuses malformed credentials (case %#)',
    async (value) => {
      const { accessToken, membershipId } = scenario.family;

      await expect(
        connectSocket(server, { accessToken: value as string, membershipId }),
      ).rejects.toMatchObject({ data: { code: 'unauthenticated' } });
      await expect(
        connectSocket(server, { accessToken, membershipId: value as string }),
      ).rejects.toMatchObject({ data: { code: 'invalid_input' } });
    },
  );
});
