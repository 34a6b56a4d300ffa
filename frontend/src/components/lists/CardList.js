import { FlatList } from 'react-native';
import { CONTENT_STYLE } from '../navigation/Screen.js';
import { Column, ErrorNotice, ErrorState, LoadingState } from '../ui/index.js';

// Unlike QueryView, this puts the error first: a list that was empty earlier may not be now.
function Placeholder({ query, empty }) {
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return query.data === undefined ? <LoadingState /> : empty;
}

/**
 * A virtualised list of `items` from `query`, for a Screen with `scroll={false}`. `header` stays
 * while it loads, and `empty` is shown once it has loaded no items.
 */
export function CardList({ query, items = [], renderCard, header, empty, onEndReached }) {
  const refreshError = items.length > 0 ? query.error : null;
  return (
    <FlatList
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => renderCard(item)}
      ListHeaderComponent={
        header || refreshError ? (
          <Column gap="md">
            {header}
            <ErrorNotice error={refreshError} />
          </Column>
        ) : null
      }
      ListEmptyComponent={<Placeholder query={query} empty={empty} />}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={CONTENT_STYLE}
    />
  );
}
