import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useCallback} from 'react';

/**
 * One value of a store namespace, shared by every component that reads `key`.
 * `saveValue` publishes after the write, and rejects if the write fails.
 */
export function useStoredValue(namespace, key, defaultValue = null) {
  const queryClient = useQueryClient();
  const {data, isPending} = useQuery({
    queryKey: ['stored', namespace.prefix, key],
    queryFn: () => namespace.read(key),
    gcTime: Infinity,
    staleTime: Infinity,
  });
  const saveValue = useCallback(
    async (value) => {
      await namespace.write(key, value);
      queryClient.setQueryData(['stored', namespace.prefix, key], value);
    },
    [key, namespace, queryClient],
  );

  return {value: data ?? defaultValue, isLoaded: !isPending, saveValue};
}
