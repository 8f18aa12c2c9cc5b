import { useSyncStatus } from '../sync/engine';

export { discardRejectedChange, retryRejectedChange, type Undo } from '../sync/changes';
export { requestSync } from '../sync/engine';

export function useIsOffline(): boolean {
  return useSyncStatus((status) => status.isOffline);
}
