import {
  QueryClient,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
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
  options?: Pick<UseQueryOptions<Result>, 'placeholderData'>,
): UseQueryResult<Result> {
  return useQuery({
    queryKey: ['local', ...key],
    queryFn: () => readDatabase(read),
    staleTime: Infinity,
    ...options,
  });
}

export function refreshLocalQueries(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ['local'] });
}
