import { ErrorState } from './ErrorState.js';
import { LoadingState } from './LoadingState.js';

/** Renders `children(data)` once `query` has data, and its loading or error state until then. */
export function QueryView({ query, children }) {
  if (query.data !== undefined) return children(query.data);
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return <LoadingState />;
}
