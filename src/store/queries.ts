import { QueryClient, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { readDatabase } from '../database/connection';
import type { SqlConnection } from '../database/types';

export const queryClient = new QueryClient({
  // The sync engine owns connectivity and retries.
  defaultOptions: {
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' },
  },
});

/** Reads SQLite, and reads it again after every write. `key` names all inputs of `read`. */
export function useLocalQuery<Result>(
  key: readonly unknown[],
  read: (sql: SqlConnection) => Promise<Result>,
): UseQueryResult<Result> {
  return useQuery({
    queryKey: ['local', ...key],
    queryFn: () => readDatabase(read),
    staleTime: Infinity,
  });
}

export function refreshLocalQueries(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ['local'] });
}
