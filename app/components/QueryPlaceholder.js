import ErrorState from './ErrorState.js';
import Skeleton from './Skeleton.js';

/** The placeholder of a query that has no data yet: its error, or else a skeleton. */
export default function QueryPlaceholder({ query, skeleton = <Skeleton />, isCompact }) {
  if (!query.error) return skeleton;
  return (
    <ErrorState
      error={query.error}
      isCompact={isCompact}
      isRetrying={query.isRefreshing}
      onRetry={query.refetch}
    />
  );
}
