import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { clearUsualPortions, useIsHistoryComplete, useProfile } from '../../../store/accountStore';
import { type ExportKind, shareExport } from '../../../store/exportActions';
import {
  ActionSheet,
  Button,
  type IconName,
  ListGroup,
  ListRow,
  requestConfirmation,
  SectionHeader,
  showSnackbar,
} from '../../components';
import { showSaveFailure } from '../../errorMessages';

const EXPORT_OPTIONS: { kind: ExportKind; icon: IconName }[] = [
  { kind: 'meals', icon: 'restaurant' },
  { kind: 'weights', icon: 'analytics' },
  { kind: 'everything', icon: 'archive' },
];

export function DataSection() {
  const { t } = useTranslation();
  const { correctionCount } = useProfile();
  const isDownloaded = useIsHistoryComplete();
  const [isExportOpen, setIsExportOpen] = useState(false);

  async function confirmClearPortions(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('settings.portions.confirmTitle'),
      message: t('settings.portions.confirmMessage'),
      confirmLabel: t('settings.portions.clear'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await clearUsualPortions().then(
      () => showSnackbar(t('settings.portions.cleared')),
      showSaveFailure,
    );
  }

  return (
    <>
      <SectionHeader title={t('settings.sections.data')} />
      <ListGroup>
        <ListRow
          icon="sparkles"
          tone="violet"
          title={t('settings.portions.title')}
          subtitle={
            correctionCount > 0
              ? t('settings.portions.saved', { count: correctionCount })
              : t('settings.portions.none')
          }
          trailing={
            correctionCount > 0 && (
              <Button
                variant="link"
                isCompact
                label={t('settings.portions.clear')}
                onPress={confirmClearPortions}
              />
            )
          }
        />
        <ListRow
          icon="share"
          tone="blue"
          title={t('settings.export.title')}
          subtitle={t('settings.export.subtitle')}
          onPress={() =>
            isDownloaded ? setIsExportOpen(true) : showSnackbar(t('settings.export.incomplete'))
          }
        />
      </ListGroup>
      <ActionSheet
        isVisible={isExportOpen}
        onDismiss={() => setIsExportOpen(false)}
        title={t('settings.export.title')}
        actions={EXPORT_OPTIONS.map(({ kind, icon }) => ({
          icon,
          label: t(`settings.export.${kind}.label`),
          description: t(`settings.export.${kind}.description`),
          onPress: () => shareExport(kind).catch(() => showSnackbar(t('settings.export.failed'))),
        }))}
      />
    </>
  );
}
