import type { QueryKey } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { addYears } from 'date-fns';
import { buildMessages } from '../../test/fixtures/messages';
import { buildMembership } from '../../test/fixtures/session';
import { createTestServices, type TestServices } from '../../test/support/createTestServices';
import { saveCache } from '../../test/support/saveCache';
import { queryKeys } from '../hooks/queryKeys';
import { ApiError } from '../services/ApiError';
import { createQueryClient } from '../services/createQueryClient';
import { getCacheKey } from '../services/offline/cacheStorage';
import { createPersistOptions, MAX_CACHE_LENGTH } from './createPersistOptions';

const membershipId = buildMembership().id;

async function restoreQuery(services: TestServices, queryKey: QueryKey, id = membershipId) {
  const queryClient = createQueryClient();
  await persistQueryClientRestore({ queryClient, ...createPersistOptions(services, id) });
  return queryClient.getQueryData(queryKey);
}

it('keeps the data of a query whose refetch failed', async () => {
  const services = createTestServices();
  const queryClient = createQueryClient();
  queryClient.setQueryData(queryKeys.awards, ['award']);
  await queryClient.prefetchQuery({
    queryKey: queryKeys.awards,
    queryFn: () => Promise.reject(new ApiError('unreachable')),
  });

  await persistQueryClientSave({ queryClient, ...createPersistOptions(services, membershipId) });

  expect(await restoreQuery(services, queryKeys.awards)).toEqual(['award']);
});

it('writes no medical note or billing data', async () => {
  const services = createTestServices();

  await saveCache(services, [
    [[...queryKeys.studentDetail, 'student-mia'], { medicalNote: 'Asthma' }],
    [queryKeys.billing, { balanceDue: '45.00' }],
    [queryKeys.home, { overdueAmount: '45.00' }],
  ]);

  expect(await services.storage.getItem(getCacheKey(membershipId))).not.toMatch(/Asthma|45\.00/);
});

it('keeps only the newest 50 messages', async () => {
  const services = createTestServices();

  await saveCache(services, [[queryKeys.messages, buildMessages(1, 500)]]);

  expect(await restoreQuery(services, queryKeys.messages)).toEqual(buildMessages(451, 500));
});

it('keeps only the newest 50 announcements', async () => {
  const services = createTestServices();
  const newestFirst = Array.from({ length: 51 }, (_value, index) => ({ id: index }));

  await saveCache(services, [[queryKeys.announcements, newestFirst]]);

  expect(await restoreQuery(services, queryKeys.announcements)).toEqual(newestFirst.slice(0, 50));
});

it('restores a cache that is a year old', async () => {
  const services = createTestServices();
  await saveCache(services, [[queryKeys.awards, ['award']]]);

  jest.setSystemTime(addYears(Date.now(), 1));

  expect(await restoreQuery(services, queryKeys.awards)).toEqual(['award']);
});

it('leaves out the query of lower priority when two do not fit', async () => {
  const services = createTestServices();
  const largeData = 'x'.repeat(MAX_CACHE_LENGTH * 0.6);

  await saveCache(services, [
    [queryKeys.credits, largeData],
    [queryKeys.progress, largeData],
  ]);

  expect(await restoreQuery(services, queryKeys.progress)).toBeDefined();
  expect(await restoreQuery(services, queryKeys.credits)).toBeUndefined();
});

it("does not restore another membership's cache", async () => {
  const services = createTestServices();
  await saveCache(services, [[queryKeys.awards, ['award']]]);

  expect(await restoreQuery(services, queryKeys.awards, 'membership-other')).toBeUndefined();
});

it('discards a cache from another app version', async () => {
  const services = createTestServices();
  await saveCache(services, [[queryKeys.awards, ['award']]]);

  const data = await restoreQuery({ ...services, appVersion: '2.0.0' }, queryKeys.awards);

  expect(data).toBeUndefined();
});

it('ignores a save that follows a sign-out', async () => {
  const services = createTestServices();
  services.session.endSession('voluntary');

  await saveCache(services, [[queryKeys.awards, ['award']]]);

  expect(await services.storage.getItem(getCacheKey(membershipId))).toBeNull();
});
