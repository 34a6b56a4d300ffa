import { FlatList } from 'react-native';
import { CONTENT_STYLE } from '../navigation/Screen.js';
import { Column, ErrorNotice, QueryView } from '../ui/index.js';

/**
 * A virtualised list of `items` from `query`, for a Screen with `scroll={false}`. `header` stays
 * while it loads, and `empty` is shown once it has loaded no items.
 */
export function CardList({ query, items = [], renderCard, header, empty, onEndReached }) {
  const refreshError = query.data && query.error;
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
      ListEmptyComponent={<QueryView query={query}>{() => !refreshError && empty}</QueryView>}
      onEndReached={onEndReached}
      contentContainerStyle={CONTENT_STYLE}
    />
  );
}
