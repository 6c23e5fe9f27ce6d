import {queryOptions} from '@tanstack/react-query';

export function createAuthOptionsQuery(publicApi) {
  return queryOptions({
    queryKey: ['authOptions'],
    queryFn: () => publicApi.get('/auth/options'),
  });
}

export function createDevicesQuery(api) {
  return queryOptions({
    queryKey: ['devices'],
    queryFn: async () => (await api.get('/me/sessions')).items,
    // An outdated list could hide an intruder's device.
    gcTime: 0,
    staleTime: 0,
  });
}
