import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../providers/ServicesContext';
import { queryKeys } from './queryKeys';

/** A query, so that it is read again when the user returns from the phone's Settings. */
export function usePushPermission() {
  const { push } = useServices();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: queryKeys.pushPermission,
    queryFn: () => push.getPermission(),
  });
  const { mutate } = useMutation({
    mutationFn: () => push.requestPermission(),
    onSuccess: (result) => queryClient.setQueryData(queryKeys.pushPermission, result),
  });
  return { permission, requestPermission: () => mutate() };
}
