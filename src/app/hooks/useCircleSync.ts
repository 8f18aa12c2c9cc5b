import { useCallback, useEffect } from 'react';
import { clearCircle, purgeExpiredMeals, refreshCircle } from '../../store/circleCache';
import { useCircle, useCircleAccess } from '../../store/circleQueries';
import { useIsOffline } from '../../store/syncStore';
import { subscribeToServerEvents } from '../../sync/liveUpdates';
import { findNextExpiry } from '../../utils/circle';
import { showSaveFailure } from '../errorMessages';
import { useForegroundEffect } from './useForegroundEffect';

/** A timer may fire slightly before the wall clock reaches its deadline. */
const TIMER_MARGIN_MS = 500;

/** Keeps the cached Circle current, and removes each friend's meals at that friend's midnight. */
export function useCircleSync(): void {
  const hasAccess = useCircleAccess() === 'granted';
  const isOffline = useIsOffline();
  const circle = useCircle();
  const nextExpiryMs = circle && findNextExpiry(circle);

  const updateCircle = useCallback(() => {
    (hasAccess ? purgeExpiredMeals() : clearCircle()).catch(showSaveFailure);
    if (hasAccess && !isOffline) void refreshCircle();
  }, [hasAccess, isOffline]);

  useForegroundEffect(updateCircle);

  useEffect(() => {
    if (!hasAccess) return;
    return subscribeToServerEvents((event) => {
      if (event === 'circle' || event === 'connected') void refreshCircle();
    });
  }, [hasAccess]);

  useEffect(() => {
    if (nextExpiryMs === null) return;
    const timer = setTimeout(updateCircle, nextExpiryMs - Date.now() + TIMER_MARGIN_MS);
    return () => clearTimeout(timer);
  }, [nextExpiryMs, updateCircle]);
}
