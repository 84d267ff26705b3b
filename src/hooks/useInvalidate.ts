import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { queryKeys, type Resource } from './queryKeys';

/** Returns a function that reloads the named resources and resolves once they have loaded. */
export function useInvalidate() {
  const queryClient = useQueryClient();
  return useCallback(
    async (...resources: Resource[]) => {
      await Promise.all(
        resources.map((resource) =>
          queryClient.invalidateQueries({ queryKey: queryKeys[resource] }),
        ),
      );
    },
    [queryClient],
  );
}
