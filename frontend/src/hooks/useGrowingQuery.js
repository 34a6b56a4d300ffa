import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { useLocalQuery } from './useQueries.js';

const PAGE_SIZE = 40;

/** A local query of `read(sql, limit)`. `loadMore(rowCount)` raises the limit if it was reached. */
export function useGrowingQuery(key, read) {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useLocalQuery([...key, limit], (sql) => read(sql, limit), {
    placeholderData: keepPreviousData,
  });

  function loadMore(rowCount) {
    if (rowCount >= limit) setLimit(limit + PAGE_SIZE);
  }

  return { query, loadMore };
}
