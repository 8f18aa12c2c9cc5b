import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button, IconButton, ProgressBar, Screen, SourcesButton, Text } from '../../components';
import { spacing } from '../../styles/theme';
import { confirmDeletion, confirmSignOut } from '../Settings/accountActions';
import {
  getBirthDateError,
  type GuideFieldsProps,
  type GuideSection,
  isGuideEnabled,
  isSectionValid,
  SECTIONS,
} from './guideDraft';
import { GuideFields } from './GuideFields';
import { GuideSwitch } from './GuideSwitch';
import { SaveFooter } from './SaveFooter';

interface SetupStepProps extends Omit<GuideFieldsProps, 'showsErrors'> {
  section: GuideSection;
  onContinue: () => void;
}

export function SetupStep({ section, draft, onChange, onContinue }: SetupStepProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [showsErrors, setShowsErrors] = useState(false);
  const stepNumber = SECTIONS.indexOf(section) + 1;
  const isFirstStep = stepNumber === 1;

  function submitStep(): void {
    if (!isSectionValid(draft, section)) return setShowsErrors(true);
    Keyboard.dismiss();
    onContinue();
  }

  const header = (
    <View style={styles.header}>
      {isFirstStep ? (
        <IconButton icon="close" label={t('settings.signOut.title')} onPress={confirmSignOut} />
      ) : (
        <IconButton
          icon="chevron-back"
          label={t('common.actions.back')}
          onPress={navigation.goBack}
        />
      )}
      <View style={styles.progress}>
        <ProgressBar progress={stepNumber / (SECTIONS.length + 1)} />
      </View>
      <SourcesButton />
    </View>
  );
  const footer = isGuideEnabled(draft) ? (
    <Button label={t('common.actions.continue')} onPress={submitStep} />
  ) : (
    <SaveFooter draft={draft} onInvalid={() => setShowsErrors(true)} />
  );

  return (
    <Screen header={header} footer={footer}>
      <View style={styles.introduction}>
        <Text variant="eyebrow">
          {isFirstStep
            ? t('guide.firstStep')
            : t('guide.step', { number: stepNumber, total: SECTIONS.length })}
        </Text>
        <Text role="heading" variant="title">
          {t(`guide.sections.${section}.question`)}
        </Text>
        <Text color="textSecondary">{t(`guide.sections.${section}.explanation`)}</Text>
      </View>
      {/* The key reloads the fields' text, which the review screen may have changed meanwhile. */}
      <GuideFields
        key={String(isFocused)}
        section={section}
        draft={draft}
        onChange={onChange}
        showsErrors={showsErrors}
      />
      {isFirstStep && showsErrors && getBirthDateError(draft) === 'belowMinimumAge' && (
        <Button variant="neutral" label={t('settings.deletion.title')} onPress={confirmDeletion} />
      )}
      {isFirstStep && <GuideSwitch draft={draft} onChange={onChange} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  progress: { flex: 1 },
  introduction: { gap: spacing.xs, marginVertical: spacing.sm },
});
