import '../i18n';
import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useMemo, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import type { Services } from '../services/types';
import { loadPreferences } from '../store/preferencesStore';
import { queryClient } from '../store/queries';
import { startStores } from '../store/startup';
import { ConfirmDialog } from './components/ConfirmDialog';
import { OverlayBackground } from './components/overlays';
import { Snackbar } from './components/Snackbar';
import { useAccountEffects } from './hooks/useAccountEffects';
import { navigationRef } from './navigation/navigationRef';
import { RootNavigator } from './navigation/RootNavigator';
import { subscribeToSignInLinks } from './navigation/signInLinks';
import { FailureScreen } from './screens/FailureScreen';
import { createNavigationTheme } from './styles/libraryThemes';
import { loadFonts } from './styles/loadFonts';
import { useTheme } from './styles/theme';
import { ThemeProvider } from './styles/ThemeProvider';

// The splash screen stays until the theme is known, so that no frame has the wrong one.
void SplashScreen.preventAutoHideAsync();

type StartupStatus = 'starting' | 'ready' | 'failed';

async function startApp(services: Services): Promise<StartupStatus> {
  try {
    await Promise.all([loadFonts(), loadPreferences().then(() => startStores(services))]);
    return 'ready';
  } catch (error) {
    console.error('Startup failed', error);
    return 'failed';
  }
}

function Navigation() {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const [isReady, setIsReady] = useState(false);
  useAccountEffects();
  useEffect(() => (isReady ? subscribeToSignInLinks() : undefined), [isReady]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <RootNavigator />
    </NavigationContainer>
  );
}

export function App({ services }: { services: Services }) {
  const [status, setStatus] = useState<StartupStatus>('starting');

  useEffect(() => {
    if (status === 'starting') void startApp(services).then(setStatus);
    else SplashScreen.hide();
  }, [services, status]);

  if (status === 'starting') return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <ThemeProvider>
              <OverlayBackground>
                <ErrorBoundary
                  fallbackRender={({ resetErrorBoundary }) => (
                    <FailureScreen kind="renderError" onRetry={resetErrorBoundary} />
                  )}
                >
                  {status === 'ready' ? (
                    <Navigation />
                  ) : (
                    <FailureScreen kind="startupError" onRetry={() => setStatus('starting')} />
                  )}
                </ErrorBoundary>
              </OverlayBackground>
              <Snackbar />
              <ConfirmDialog />
            </ThemeProvider>
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
