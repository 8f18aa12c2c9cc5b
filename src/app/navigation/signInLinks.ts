import * as Linking from 'expo-linking';
import { i18n } from '../../i18n';
import { getProfile } from '../../store/accountStore';
import { useSessionStore } from '../../store/sessionStore';
import { parseSignInLink } from '../../utils/signIn';
import { showSnackbar } from '../components';
import { navigationRef } from './navigationRef';

function openSignInLink(url: string | null): void {
  const link = url === null ? null : parseSignInLink(url);
  if (!link) return;
  if (useSessionStore.getState().phase === 'signedOut') {
    navigationRef.navigate('Code', link);
  } else if (link.email !== getProfile().email) {
    showSnackbar(i18n.t('auth.alreadySignedIn', { email: getProfile().email }));
  }
}

/** Handles emailed links, including the one that launched the app. Returns the unsubscribe function. */
export function subscribeToSignInLinks(): () => void {
  void Linking.getInitialURL().then(openSignInLink);
  const subscription = Linking.addEventListener('url', ({ url }) => openSignInLink(url));
  return () => subscription.remove();
}
