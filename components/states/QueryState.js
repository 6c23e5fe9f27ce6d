import {ErrorState} from './ErrorState.js';
import {LoadingState} from './LoadingState.js';

/** Renders `children(data)`. Cached data takes precedence over a failed refetch. */
export function QueryState({query, offlineTitle, children}) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.error) {
    return (
      <ErrorState
        error={query.error}
        offlineTitle={offlineTitle}
        onRetry={query.refetch}
      />
    );
  }
  return <LoadingState />;
}
