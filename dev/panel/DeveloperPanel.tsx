import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { Icon, IconButton, SectionHeader, Text, Touchable } from '../../src/app/components';
import { createStyles, radii, spacing } from '../../src/app/styles/theme';
import { useSessionStore } from '../../src/store/sessionStore';
import { BillingSection } from './BillingSection';
import { PushSection } from './PushSection';
import { RemindersSection } from './RemindersSection';
import { SignInSection } from './SignInSection';

/** The app clears its own client on sign-in. */
const panelQueryClient = new QueryClient({ defaultOptions: { queries: { retry: false } } });

/** Opens from a tab in the screen's right margin, which has a label while signed out. */
export function DeveloperPanel() {
  const styles = useStyles();
  const phase = useSessionStore((session) => session.phase);
  const [isOpen, setIsOpen] = useState(false);
  const closePanel = () => setIsOpen(false);
  if (phase === 'loading') return null;

  return (
    <View testID="developer-panel" style={styles.anchor}>
      <Touchable
        aria-label="Developer panel"
        hitSlop={{ top: 8, bottom: 8, left: 4 }}
        onPress={() => setIsOpen(true)}
        style={[styles.tab, phase === 'signedIn' && styles.collapsedTab]}
      >
        <Icon name="code-slash" size={12} color="onHero" />
        {phase === 'signedOut' && (
          <Text variant="footnote" color="onHero">
            Test logins
          </Text>
        )}
      </Touchable>
      <Modal transparent visible={isOpen} onRequestClose={closePanel}>
        <Pressable
          aria-label="Dismiss developer panel"
          onPress={closePanel}
          style={styles.backdrop}
        />
        <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
          <SectionHeader
            title="Developer"
            action={<IconButton icon="close" label="Close developer panel" onPress={closePanel} />}
          />
          <QueryClientProvider client={panelQueryClient}>
            <SignInSection onDone={closePanel} />
            {phase === 'signedIn' && <BillingSection onDone={closePanel} />}
            {phase === 'signedIn' && <PushSection onDone={closePanel} />}
            <RemindersSection onDone={closePanel} />
          </QueryClientProvider>
        </ScrollView>
      </Modal>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  anchor: { position: 'absolute', right: 0, top: 64 },
  tab: {
    height: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderTopLeftRadius: radii.thumbnail,
    borderBottomLeftRadius: radii.thumbnail,
    backgroundColor: colors.backdrop,
  },
  collapsedTab: { paddingHorizontal: 2, opacity: 0.4 },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  panel: { flexGrow: 0, maxHeight: '85%', backgroundColor: colors.background },
  content: { gap: spacing.md, padding: spacing.screen, paddingBottom: spacing.xxl },
}));
