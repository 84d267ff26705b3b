import type { QueryKey } from '@tanstack/react-query';
import { persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { createPersistOptions } from '../../src/providers/createPersistOptions';
import { createQueryClient } from '../../src/services/createQueryClient';
import { buildMembership } from '../fixtures/session';
import type { TestServices } from './createTestServices';

/** Writes the default membership's query cache to storage, as an earlier run of the app would. */
export async function saveCache(services: TestServices, entries: [QueryKey, unknown][]) {
  const queryClient = createQueryClient();
  entries.forEach(([queryKey, data]) => queryClient.setQueryData(queryKey, data));
  await persistQueryClientSave({
    queryClient,
    ...createPersistOptions(services, buildMembership().id),
  });
}
