import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { hashKey, type QueryKey } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { queryKeys } from '../hooks/queryKeys';
import type { Schema } from '../services/apiTypes';
import type { Services } from '../services/createServices';
import { MESSAGE_PAGE_SIZE } from '../services/messages/thread';
import { createCacheStorage, getCacheKey } from '../services/offline/cacheStorage';

/** In characters. Android cannot read back an AsyncStorage value above 2 MB. */
export const MAX_CACHE_LENGTH = 1_000_000;

const STORED_ANNOUNCEMENT_COUNT = 50;

interface PersistedQuery {
  queryKey: QueryKey;
  selectData?: (data: never) => unknown;
}

/** Nothing else is written to the phone. When space runs out, earlier entries take priority. */
const PERSISTED_QUERIES: PersistedQuery[] = [
  {
    queryKey: queryKeys.home,
    selectData: (home: Schema<'Home'>) => ({ ...home, overdueAmount: null }),
  },
  { queryKey: queryKeys.students },
  { queryKey: [...queryKeys.schedule, 'upcoming'] },
  { queryKey: queryKeys.progress },
  { queryKey: queryKeys.awards },
  {
    queryKey: queryKeys.messages,
    selectData: (thread: Schema<'Message'>[]) => thread.slice(-MESSAGE_PAGE_SIZE),
  },
  { queryKey: queryKeys.credits },
  {
    queryKey: queryKeys.announcements,
    selectData: (items: Schema<'Announcement'>[]) => items.slice(0, STORED_ANNOUNCEMENT_COUNT),
  },
  { queryKey: [...queryKeys.schedule, 'history'] },
];

function serializeCache(client: PersistedClient): string {
  let remainingLength = MAX_CACHE_LENGTH;
  const queries = PERSISTED_QUERIES.flatMap(({ queryKey, selectData }) => {
    const query = client.clientState.queries.find(
      ({ queryHash }) => queryHash === hashKey(queryKey),
    );
    if (!query) {
      return [];
    }
    const data = selectData ? selectData(query.state.data as never) : query.state.data;
    // The data outlives a failed refetch, whose error would not survive JSON.
    const state = {
      ...query.state,
      data,
      status: 'success',
      error: null,
      fetchFailureReason: null,
    };
    const storedQuery = { ...query, state };
    const { length } = JSON.stringify(storedQuery);
    if (length > remainingLength) {
      return [];
    }
    remainingLength -= length;
    return [storedQuery];
  });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** TanStack discards a stored cache that fails to parse, or whose `buster` differs. */
export function createPersistOptions(
  { storage, sessionStore, appVersion }: Services,
  membershipId: string,
) {
  return {
    persister: createAsyncStoragePersister({
      storage: createCacheStorage(storage, sessionStore, membershipId),
      key: getCacheKey(membershipId),
      serialize: serializeCache,
    }),
    buster: appVersion,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state }: { state: { data: unknown } }) => state.data !== undefined,
    },
  };
}
