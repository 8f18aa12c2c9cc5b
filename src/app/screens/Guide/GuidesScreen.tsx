import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';
import { useAccountStore, useIsHistoryComplete, useProfile } from '../../../store/accountStore';
import { Screen, showSnackbar, Skeleton, StackHeader } from '../../components';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { ScreenProps } from '../../navigation/types';
import { createDraft, type GuideDraft } from './guideDraft';
import { GuideReview } from './GuideReview';

export function GuidesScreen({ navigation }: ScreenProps<'Guides'>) {
  const { t } = useTranslation();
  const { birthDate } = useProfile();
  const guide = useAccountStore((account) => account.guides[0]);
  const isDownloaded = useIsHistoryComplete();
  // Only the edits are state, so a synchronized change neither replaces them nor is overwritten.
  const [edits, setEdits] = useState<Partial<GuideDraft>>({});
  const savedDraft = createDraft(birthDate, guide);
  const draft = { ...savedDraft, ...edits };
  const hasUnsavedChanges = !shallow(draft, savedDraft);
  const allowLeaving = useDiscardGuard(hasUnsavedChanges);

  if (!guide && !isDownloaded) {
    return (
      <Screen header={<StackHeader title={t('guide.title')} />}>
        <Skeleton height={64} />
        <Skeleton height={240} />
      </Screen>
    );
  }
  return (
    <GuideReview
      draft={draft}
      onChange={(changes) => setEdits((previous) => ({ ...previous, ...changes }))}
      savedGuide={hasUnsavedChanges ? undefined : guide}
      onSaved={() => {
        allowLeaving();
        showSnackbar(t('guide.saved'));
        navigation.goBack();
      }}
    />
  );
}
