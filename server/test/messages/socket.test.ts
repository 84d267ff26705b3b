import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { createTestCentre } from '../fixtures/centres.js';
import { registerFamily } from '../fixtures/families.js';
import { emitMessage, sendStaffReply } from '../fixtures/messages.js';
import { addRelative } from '../fixtures/relatives.js';
import { addStudent } from '../fixtures/students.js';
import { connectSocket, waitForDisconnect } from '../support/connectSocket.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const centre = await createTestCentre(server);

describe('connecting', () => {
  it('refuses an invalid access token', async () => {
    const { membershipId } = await registerFamily(server, centre);

    await expect(
      connectSocket(server, { accessToken: 'invalid', membershipId }),
    ).rejects.toMatchObject({ data: { code: 'unauthenticated' } });
  });

  it("refuses another user's membership", async () => {
    const { accessToken } = await registerFamily(server, centre);
    const { membershipId } = await registerFamily(server, centre);

    await expect(connectSocket(server, { accessToken, membershipId })).rejects.toMatchObject({
      data: { code: 'membership_inactive' },
    });
  });
});

describe('an open socket', () => {
  it('is refused and closed at its first event after the access token expires', async () => {
    const { tokens, membershipId } = await registerFamily(server, centre);
    const socket = await connectSocket(server, { accessToken: tokens.accessToken, membershipId });
    const disconnection = waitForDisconnect(socket);
    server.clock.setTime('2027-01-04T09:16:00Z');

    const { error } = await emitMessage(socket, 'Hello');

    expect(error?.code).toBe('unauthenticated');
    expect(await disconnection).toBe('io server disconnect');
  });

  it.each([
    ['message:new', null],
    ['message:new', 'text'],
    ['message:new', { clientId: 'not-a-uuid', body: 'Hello' }],
    ['message:new', { clientId: randomUUID(), body: '   ' }],
    ['message:new', { clientId: randomUUID(), body: 'a\0b' }],
    ['message:new', { clientId: randomUUID(), body: 'a'.repeat(200_000) }],
    ['message:read', { sequence: 2 ** 31 }],
    ['message:read', { sequence: '1' }],
  ])('acknowledges malformed %s payload %# with invalid_input', async (eventName, payload) => {
    const socket = await connectSocket(server, await registerFamily(server, centre));

    const acknowledgement = await socket.emitWithAck(eventName, payload);

    expect(acknowledgement.error.code).toBe('invalid_input');
  });

  it('acknowledges an unknown event with not_found', async () => {
    const socket = await connectSocket(server, await registerFamily(server, centre));

    const acknowledgement = await socket.emitWithAck('message:edit', {});

    expect(acknowledgement.error.code).toBe('not_found');
  });

  it('stays usable after a malformed event that asks for no acknowledgement', async () => {
    const socket = await connectSocket(server, await registerFamily(server, centre));
    socket.emit('message:new');

    const { data } = await emitMessage(socket, 'Hello');

    expect(data?.sequence).toBe(1);
  });
});

describe("a relative's socket", () => {
  async function connectRelative() {
    const family = await registerFamily(server, centre);
    const student = await addStudent(family);
    const relative = await addRelative(server, family, [student.id]);
    return { family, socket: await connectSocket(server, relative) };
  }

  it('cannot send a message', async () => {
    const { socket } = await connectRelative();

    const { error } = await emitMessage(socket, 'Hello');

    expect(error?.code).toBe('holder_required');
  });

  it('receives no message event', async () => {
    const { family, socket } = await connectRelative();
    const onEvent = vi.fn();
    socket.onAny(onEvent);

    await sendStaffReply(centre, family, 'For the holder');
    // Packets arrive in order, so an event would precede this acknowledgement.
    await emitMessage(socket, 'Hello');

    expect(onEvent).not.toHaveBeenCalled();
  });
});
