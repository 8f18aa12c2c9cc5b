import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { AppState } from 'react-native';

interface CameraAccess {
  status: 'pending' | 'granted' | 'denied';
  canAskAgain: boolean;
  requestAccess: () => void;
}

/** Asks on mount, and checks again when the user returns from the system settings. */
export function useCameraAccess(): CameraAccess {
  const [permission, requestPermission, getPermission] = useCameraPermissions({ request: true });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void getPermission();
    });
    return () => subscription.remove();
  }, [getPermission]);

  return {
    status: permission === null ? 'pending' : permission.granted ? 'granted' : 'denied',
    canAskAgain: permission?.canAskAgain ?? false,
    requestAccess: () => void requestPermission(),
  };
}
