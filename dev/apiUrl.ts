import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The development API runs on the machine that serves the bundle. */
export function getDevApiUrl(): string {
  const port = process.env.EXPO_PUBLIC_API_PORT ?? 8000;
  if (Platform.OS === 'web') {
    // The end-to-end tests point each page at their own API.
    return localStorage.getItem('dev.apiUrl') ?? `http://${location.hostname}:${port}`;
  }
  const metroHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
  return `http://${metroHost}:${port}`;
}
