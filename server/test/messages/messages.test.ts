import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import type { Message } from '../../src/models/schemas/messages.js';
import { raiseInvoice } from '../fixtures/bookings.js';
import { createTestCentre } from '../fixtures/centres.js';
import { registerFamily, type TestFamily } from '../fixtures/families.js';
import { emitMessage, sendStaffReply } from '../fixtures/messages.js';
import { listEmails } from '../fixtures/notifications.js';
import { connectSocket, waitForEvent } from '../support/connectSocket.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function createThread() {
  const centre = await createTestCentre(server);
  const family = await registerFamily(server, centre);
  return { centre, family, socket: await connectSocket(server, family) };
}

async function listMessages(family: TestFamily, query = {}): Promise<Message[]> {
  return (await family.api.get('/v1/messages').query(query).expect(200)).body.items;
}

describe('sending', () => {
  it('acknowledges a message with its client id', async () => {
    const { socket } = await createThread();
    const clientId = randomUUID();

    const { data } = await emitMessage(socket, 'Hello', clientId);

    expect(data).toMatchObject({ clientId, sequence: 1, senderName: 'Sam Taylor', body: 'Hello' });
  });

  it('stores one message when a client id is repeated concurrently', async () => {
    const { family, socket } = await createThread();
    const clientId = randomUUID();

    const [firstResult, secondResult] = await Promise.all([
      emitMessage(socket, 'Hello', clientId),
      emitMessage(socket, 'Hello', clientId),
    ]);

    expect(secondResult).toEqual(firstResult);
    expect(await listMessages(family)).toEqual([firstResult.data]);
  });

  it('emits no event when a client id is repeated', async () => {
    const { centre, family, socket } = await createThread();
    const clientId = randomUUID();
    await emitMessage(socket, 'Hello', clientId);
    const nextEvent = waitForEvent(await connectSocket(server, family), 'message:new');

    await emitMessage(socket, 'Hello', clientId);
    await sendStaffReply(centre, family, 'Answer');

    expect(await nextEvent).toMatchObject({ body: 'Answer' });
  });

  it.each([
    [2000, undefined],
    [2001, 'invalid_input'],
  ])('answers a body of %i characters with error code %s', async (length, expectedCode) => {
    const { socket } = await createThread();

    const { error } = await emitMessage(socket, 'a'.repeat(length));

    expect(error?.code).toBe(expectedCode);
  });

  it('accepts a message while the account is overdue', async () => {
    const { centre, family, socket } = await createThread();
    await raiseInvoice(centre, family.accountId);

    const { data } = await emitMessage(socket, 'About my invoice');

    expect(data?.body).toBe('About my invoice');
  });

  it('numbers concurrent messages of both sides without gaps', async () => {
    const { centre, family, socket } = await createThread();

    await Promise.all(
      ['a', 'b', 'c', 'd'].flatMap((body) => [
        emitMessage(socket, body),
        sendStaffReply(centre, family, body),
      ]),
    );

    const sequences = (await listMessages(family)).map(({ sequence }) => sequence);
    expect(sequences).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
  });

  it("delivers a message to the holder's other phone", async () => {
    const { family, socket } = await createThread();
    const event = waitForEvent(await connectSocket(server, family), 'message:new');

    const { data } = await emitMessage(socket, 'Hello');

    expect(await event).toEqual(data);
  });

  it('delivers a staff reply to the open socket', async () => {
    const { centre, family, socket } = await createThread();
    const event = waitForEvent(socket, 'message:new');

    await sendStaffReply(centre, family, 'See you at 4');

    expect(await event).toMatchObject({ senderType: 'staff', body: 'See you at 4' });
  });

  it('emails an unread reply once when staff repeat its client id', async () => {
    const { centre, family } = await createThread();
    const clientId = randomUUID();

    await sendStaffReply(centre, family, 'See you at 4', clientId);
    await sendStaffReply(centre, family, 'See you at 4', clientId);

    expect(await listEmails(server, family, 'New message')).toHaveLength(1);
  });
});

describe('history', () => {
  it.each([
    [{ limit: 2 }, [4, 5], true],
    [{ limit: 2, before: 4 }, [2, 3], true],
    [{ limit: 2, before: 3 }, [1, 2], false],
    [{ limit: 2, after: 0 }, [1, 2], true],
    [{ limit: 2, after: 3 }, [4, 5], false],
    [{ after: 1, before: 4 }, [2, 3], false],
  ])('answers %j with sequences %j', async (query, expectedSequences, hasMore) => {
    const { family, socket } = await createThread();
    await Promise.all(['a', 'b', 'c', 'd', 'e'].map((body) => emitMessage(socket, body)));

    const { body } = await family.api.get('/v1/messages').query(query).expect(200);

    expect(body).toMatchObject({
      items: expectedSequences.map((sequence) => ({ sequence })),
      hasMore,
    });
  });

  it("holds none of another family's messages", async () => {
    const { centre, socket } = await createThread();
    await emitMessage(socket, 'Private');

    expect(await listMessages(await registerFamily(server, centre))).toEqual([]);
  });
});

describe('read marks', () => {
  it('marks only staff messages up to the sequence when the holder reads', async () => {
    const { centre, family, socket } = await createThread();
    await emitMessage(socket, 'Question');
    await sendStaffReply(centre, family, 'Answer');
    await sendStaffReply(centre, family, 'Afterthought');

    await socket.emitWithAck('message:read', { sequence: 2 });

    const readTimes = (await listMessages(family)).map(({ readAt }) => readAt);
    expect(readTimes).toEqual([null, '2027-01-04T09:00:00.000Z', null]);
  });

  it('leaves a message unread when staff list the thread and reply', async () => {
    const { centre, family, socket } = await createThread();
    await emitMessage(socket, 'Question');

    await centre.staff.get(`/v1/staff/threads/${family.accountId}/messages`).expect(200);
    await sendStaffReply(centre, family, 'Answer');

    expect(await listMessages(family)).toMatchObject([{ readAt: null }, { readAt: null }]);
  });

  it('emits message:read to the holder when staff read', async () => {
    const { centre, family, socket } = await createThread();
    await emitMessage(socket, 'Question');
    const event = waitForEvent(socket, 'message:read');

    await centre.staff
      .post(`/v1/staff/threads/${family.accountId}/read`)
      .send({ sequence: 99 })
      .expect(204);

    expect(await event).toMatchObject({ senderType: 'member', sequence: 1 });
  });
});

describe('staff threads', () => {
  it('lists a thread with its unread count and last message', async () => {
    const { centre, family, socket } = await createThread();
    await registerFamily(server, centre);
    await emitMessage(socket, 'First');
    await emitMessage(socket, 'Second');
    await sendStaffReply(centre, family, 'Third');

    const { body } = await centre.staff.get('/v1/staff/threads').expect(200);

    expect(body.items).toMatchObject([
      {
        id: family.accountId,
        holderName: 'Sam Taylor',
        unreadCount: 2,
        lastMessage: { body: 'Third' },
      },
    ]);
  });

  it('omits threads with nothing unread when unreadOnly is set', async () => {
    const { centre, family, socket } = await createThread();
    await emitMessage(socket, 'Question');
    await sendStaffReply(centre, await registerFamily(server, centre), 'Welcome');

    const { body } = await centre.staff.get('/v1/staff/threads?unreadOnly=true').expect(200);

    expect(body.items).toMatchObject([{ id: family.accountId }]);
  });

  it("answers not_found to another centre's key", async () => {
    const { family } = await createThread();
    const { staff } = await createTestCentre(server);
    const path = `/v1/staff/threads/${family.accountId}`;

    const responses = await Promise.all([
      staff.get(`${path}/messages`),
      staff.post(`${path}/read`).send({ sequence: 1 }),
      staff.post(`${path}/messages`).send({ clientId: randomUUID(), body: 'Hi', senderName: 'Al' }),
    ]);

    expect(responses.map(({ status }) => status)).toEqual([404, 404, 404]);
  });
});
