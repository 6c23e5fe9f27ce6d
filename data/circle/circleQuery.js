import {queryOptions} from '@tanstack/react-query';

// The 'private' scope keeps a copy on the phone for the offline crisis panel.
export const CIRCLE_QUERY_KEY = ['private', 'circle'];

export function createCircleQuery(api) {
  return queryOptions({
    queryKey: CIRCLE_QUERY_KEY,
    queryFn: () => api.get('/circle'),
  });
}
