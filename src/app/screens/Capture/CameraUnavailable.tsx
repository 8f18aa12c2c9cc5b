import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '../../components';

interface CameraUnavailableProps {
  reason: 'denied' | 'unavailable';
  isBusy: boolean;
  /** Defined while the system still shows its permission prompt. */
  onRequestAccess?: () => void;
  onPickPhoto: () => void;
  onType: () => void;
}

export function CameraUnavailable({
  reason,
  isBusy,
  onRequestAccess,
  onPickPhoto,
  onType,
}: CameraUnavailableProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="camera-outline"
      title={t(`meals.capture.${reason}Title`)}
      message={t(`meals.capture.${reason}Message`)}
    >
      <Button
        icon="images"
        label={t('meals.capture.gallery')}
        isLoading={isBusy}
        onPress={onPickPhoto}
      />
      <Button
        variant="inverse"
        icon="create-outline"
        label={t('meals.capture.typeInstead')}
        onPress={onType}
      />
      {reason === 'denied' && onRequestAccess && (
        <Button variant="link" label={t('meals.capture.allow')} onPress={onRequestAccess} />
      )}
      {reason === 'denied' && (
        <Button
          variant="link"
          label={t('common.actions.openSystemSettings')}
          onPress={() => void openSettings()}
        />
      )}
    </EmptyState>
  );
}
