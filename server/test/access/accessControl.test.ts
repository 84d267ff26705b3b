import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { MEMBERSHIP_HEADER } from '../../src/middleware/authenticateRequest.js';
import { registerFamily } from '../fixtures/families.js';
import { addRelative, revokeRelative } from '../fixtures/relatives.js';
import { startGatewayServer } from '../support/startGatewayServer.js';
import { createAccessScenario } from './accessScenario.js';
import { filterOperations, type Operation } from './operations.js';
import { buildInput, type Client, findIdNames, getOwnerClient, sendRequest } from './requests.js';

const PUBLIC_OPERATION_IDS = [
  'acceptInvitation',
  'getCalendarFeed',
  'getCentreByCode',
  'previewInvitation',
  'receiveGatewayEvent',
  'refreshTokens',
  'register',
  'requestPasswordReset',
  'resetPassword',
  'searchCentres',
  'signIn',
  'signOut',
];

const { server } = await startGatewayServer();
const scenario = await createAccessScenario(server);
const otherScenario = await createAccessScenario(server);
const { centre, family, sibling, familyIds, centreIds } = scenario;
const allIds = { ...familyIds, ...centreIds };

const otherFamily = await registerFamily(server, centre);
const relative = await addRelative(server, family, [familyIds.studentId]);
const siblingRelative = await addRelative(server, family, [sibling.id]);
const revokedRelative = await addRelative(server, family, [familyIds.studentId]);
await revokeRelative(family, revokedRelative);

const protectedOperations = filterOperations('user', 'member', 'holder', 'staff');

async function getErrorCode(client: Client, operation: Operation): Promise<string> {
  return (await sendRequest(client, operation, buildInput(operation, scenario))).body.code;
}

/** A request that names one of `ids` is not found. Any other, or a filtered list, shows none. */
async function expectIsolation(client: Client, operation: Operation, ids: Record<string, unknown>) {
  const input = buildInput(operation, scenario);
  if (findIdNames([input.path, input.body], ids).length > 0) {
    expect(await getErrorCode(client, operation)).toBe('not_found');
    return;
  }
  const unfilteredInput = { ...input, query: {} };
  for (const variant of operation.method === 'get' ? [input, unfilteredInput] : [input]) {
    const { status, text } = await sendRequest(client, operation, variant);
    expect(status).toBeLessThan(500);
    expect(status === 404 ? [] : findIdNames(text, ids)).toEqual([]);
  }
}

describe('with no credentials', () => {
  it('only the listed operations are public', () => {
    expect(
      filterOperations('public')
        .map(({ operationId }) => operationId)
        .sort(),
      'If the operation is meant to be public, add it to PUBLIC_OPERATION_IDS',
    ).toEqual(PUBLIC_OPERATION_IDS.toSorted());
  });

  it.each(protectedOperations)('$operationId is unauthenticated', async (operation) => {
    expect(await getErrorCode(supertest.agent(server.url), operation)).toBe('unauthenticated');
  });
});

describe('as a relative', () => {
  it.each(filterOperations('holder'))('$operationId requires the holder', async (operation) => {
    expect(await getErrorCode(relative.api, operation)).toBe('holder_required');
  });

  it.each(filterOperations('staff'))('$operationId is unauthenticated', async (operation) => {
    expect(await getErrorCode(relative.api, operation)).toBe('unauthenticated');
  });

  const { studentId, attendanceId, awardId, creditId } = familyIds;
  // Leaving would end the membership that the other cases use.
  it.each(filterOperations('member').filter(({ operationId }) => operationId !== 'leaveAccount'))(
    '$operationId does not reach a student who is not shared',
    (operation) =>
      expectIsolation(siblingRelative.api, operation, {
        studentId,
        attendanceId,
        awardId,
        creditId,
      }),
  );
});

describe('as a revoked relative', () => {
  it.each(filterOperations('member', 'holder'))('$operationId is refused', async (operation) => {
    expect(await getErrorCode(revokedRelative.api, operation)).toBe('membership_inactive');
  });

  it.each(filterOperations('user'))('$operationId does not reach the family', (operation) =>
    expectIsolation(revokedRelative.api, operation, familyIds),
  );

  it.each(filterOperations('staff'))('$operationId is unauthenticated', async (operation) => {
    expect(await getErrorCode(revokedRelative.api, operation)).toBe('unauthenticated');
  });
});

describe('as another family', () => {
  it.each(filterOperations('user', 'member', 'holder'))(
    '$operationId does not reach the family',
    (operation) => expectIsolation(otherFamily.api, operation, familyIds),
  );

  it.each(filterOperations('member', 'holder'))(
    "$operationId refuses the family's membership id",
    async (operation) => {
      const client = supertest
        .agent(server.url)
        .auth(otherFamily.accessToken, { type: 'bearer' })
        .set(MEMBERSHIP_HEADER, family.membershipId);

      expect(await getErrorCode(client, operation)).toBe('membership_inactive');
    },
  );

  it.each(filterOperations('staff'))('$operationId is unauthenticated', async (operation) => {
    expect(await getErrorCode(otherFamily.api, operation)).toBe('unauthenticated');
  });
});

describe("with another centre's key", () => {
  it.each(filterOperations('staff'))('$operationId does not reach the centre', (operation) =>
    expectIsolation(otherScenario.centre.staff, operation, allIds),
  );

  it.each(filterOperations('user', 'member', 'holder'))(
    '$operationId is unauthenticated',
    async (operation) => {
      expect(await getErrorCode(otherScenario.centre.staff, operation)).toBe('unauthenticated');
    },
  );
});

describe('as the owner', () => {
  const foreignIds: Record<string, unknown> = {
    ...otherScenario.familyIds,
    ...otherScenario.centreIds,
  };

  it.each(protectedOperations)("$operationId refuses another centre's ids", async (operation) => {
    const { path, body } = buildInput(operation, scenario);

    for (const name of findIdNames([path, body], allIds)) {
      const input = buildInput(operation, scenario, { [name]: foreignIds[name] });
      const { status } = await sendRequest(getOwnerClient(operation, scenario), operation, input);
      expect([400, 404], `Status with a foreign ${name}`).toContain(status);
    }
  });

  // The control: it shows that the refusals above come from access control, not from the input.
  it.each(protectedOperations)('$operationId accepts the same input', async (operation) => {
    const targetScenario =
      operation.method === 'get' ? scenario : await createAccessScenario(server);
    const input = buildInput(operation, targetScenario);

    const { status, text } = await sendRequest(
      getOwnerClient(operation, targetScenario),
      operation,
      input,
    );

    expect(
      operation.operationId === 'leaveAccount' ? [403] : [200, 204, 409],
      `Set valid input in valuesByOperation, in test/access/accessScenario.ts. Response: ${text}`,
    ).toContain(status);
  });
});
