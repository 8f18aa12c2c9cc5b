import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Keyboard, Share, StyleSheet, View } from 'react-native';
import type { Circle } from '../../../api/circle';
import { getErrorCode } from '../../../api/errors';
import { useProfile } from '../../../store/accountStore';
import { searchMember } from '../../../store/circleActions';
import { useIsOffline } from '../../../store/syncStore';
import { getRelationship } from '../../../utils/circle';
import { parseHandle } from '../../../utils/handles';
import { HeroCard, IconButton, showSnackbar, Text, TextField } from '../../components';
import { describeApiError } from '../../errorMessages';
import { sizes, spacing, useTheme } from '../../styles/theme';
import { MemberCard } from './MemberCard';
import { PrivacyCard } from './PrivacyCard';

function OwnHandleCard({ handle }: { handle: string }) {
  const { t } = useTranslation();
  function shareHandle(): void {
    Share.share({ message: t('circle.find.shareMessage', { handle }) }).catch(() =>
      showSnackbar(t('circle.find.shareFailed')),
    );
  }
  return (
    <HeroCard style={styles.hero}>
      <View style={styles.heroLabels}>
        <Text variant="eyebrow" color="onHeroSecondary">
          {t('circle.find.yourHandle')}
        </Text>
        <Text selectable variant="heading" color="onHero">
          {t('circle.handle', { handle })}
        </Text>
      </View>
      <IconButton
        icon="share-outline"
        variant="onHero"
        label={t('circle.find.share')}
        onPress={shareHandle}
      />
    </HeroCard>
  );
}

export function FindTab({ circle }: { circle: Circle }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { handle: ownHandle } = useProfile();
  const isOffline = useIsOffline();
  const [text, setText] = useState('');
  const [inputError, setInputError] = useState<string | null>(null);
  const search = useMutation({ mutationFn: searchMember });

  function submitSearch(): void {
    const handle = parseHandle(text);
    if (handle === null) setInputError(t('settings.handle.invalid'));
    else if (handle === ownHandle) setInputError(t('circle.find.ownHandle'));
    else search.mutate(handle, { onSuccess: () => Keyboard.dismiss() });
  }

  function describeSearchError(): string | null {
    if (!search.error) return null;
    return getErrorCode(search.error) === 'not_found'
      ? t('circle.find.notFound', { handle: search.variables })
      : describeApiError(search.error);
  }

  return (
    <>
      <TextField
        label={t('circle.find.label')}
        isLabelHidden
        icon="at"
        value={text}
        onChangeText={(nextText) => {
          setText(nextText);
          setInputError(null);
          search.reset();
        }}
        hint={search.data ? undefined : t('circle.find.hint')}
        error={inputError ?? describeSearchError()}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        submitBehavior="submit"
        onSubmitEditing={submitSearch}
        trailing={
          search.isPending ? (
            <ActivityIndicator
              aria-label={t('common.loading')}
              color={colors.primary}
              style={styles.searchButton}
            />
          ) : (
            <IconButton
              icon="search"
              variant="primary"
              label={t('circle.find.search')}
              disabled={isOffline}
              onPress={submitSearch}
              style={styles.searchButton}
            />
          )
        }
      />
      {search.data && (
        <MemberCard member={search.data} relationship={getRelationship(circle, search.data.id)} />
      )}
      {ownHandle && <OwnHandleCard handle={ownHandle} />}
      <PrivacyCard />
    </>
  );
}

const styles = StyleSheet.create({
  searchButton: { width: sizes.touchTarget, marginRight: -spacing.sm },
  hero: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  heroLabels: { flex: 1 },
});
