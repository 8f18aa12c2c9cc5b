import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, Text } from '../../components';
import { type GuideDraft, type GuideSection, isSectionValid } from './guideDraft';
import { GuideFields } from './GuideFields';

interface SectionSheetProps {
  section: GuideSection;
  draft: GuideDraft;
  onChange: (changes: Partial<GuideDraft>) => void;
  onClose: () => void;
  /** True when the sheet was opened because saving found this section invalid. */
  showsErrors: boolean;
}

export function SectionSheet({
  section,
  draft,
  onChange,
  onClose,
  showsErrors,
}: SectionSheetProps) {
  const { t } = useTranslation();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  return (
    <Sheet isVisible onDismiss={onClose} title={t(`guide.sections.${section}.label`)}>
      <Text variant="caption">{t(`guide.sections.${section}.explanation`)}</Text>
      <GuideFields
        section={section}
        draft={draft}
        onChange={onChange}
        showsErrors={showsErrors || hasSubmitted}
      />
      <Button
        label={t('common.actions.done')}
        onPress={() => (isSectionValid(draft, section) ? onClose() : setHasSubmitted(true))}
      />
    </Sheet>
  );
}
