import { useIsFocused } from '@react-navigation/native';
import { CameraView } from 'expo-camera';
import { Image } from 'expo-image';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { limits } from '../../../api/generated/limits';
import { canEstimateMeal } from '../../../store/allowance';
import { createId, logDraft, type MealDraft } from '../../../store/mealActions';
import { Button, IconButton, Screen, showSnackbar, StackHeader, TextField } from '../../components';
import { saveChange } from '../../components/meals/saving';
import { usePlacement } from '../../components/meals/usePlacement';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useReturnToMeals } from '../../hooks/useReturnToMeals';
import { useSubmission } from '../../hooks/useSubmission';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../styles/theme';
import { CameraUnavailable } from './CameraUnavailable';
import { compressPhoto, type Photo, pickPhoto } from './photos';
import { useCameraAccess } from './useCameraAccess';
import { useTakePicture } from './useTakePicture';
import { ShutterButton, Viewfinder } from './Viewfinder';

export function CaptureScreen({ navigation, route }: ScreenProps<'Capture'>) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const returnToMeals = useReturnToMeals();
  const access = useCameraAccess();
  const { placement, placementLabel } = usePlacement(route.params);
  const { isSubmitting, submit } = useSubmission();
  const camera = useRef<CameraView>(null);
  const takePicture = useTakePicture(camera);
  const [mealId] = useState(createId);
  const [cameraStatus, setCameraStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [isFlashOn, setIsFlashOn] = useState(false);
  const [note, setNote] = useState('');
  /** A photo that was taken but not logged, because of the Paywall or a failed save. */
  const [pendingPhotoUri, setPendingPhotoUri] = useState<string | null>(null);
  const allowLeaving = useDiscardGuard(note.trim() !== '' || pendingPhotoUri !== null);

  async function logPhoto(photoUri: string): Promise<boolean> {
    const draft: MealDraft = { ...placement, id: mealId, source: 'photo', photoUri, note };
    const canEstimate = await canEstimateMeal();
    if (canEstimate && (await saveChange(logDraft(draft)))) {
      allowLeaving();
      returnToMeals(placement);
      return true;
    }
    setPendingPhotoUri(photoUri);
    setCameraStatus('starting');
    if (!canEstimate) navigation.navigate('Paywall', { draft });
    return false;
  }

  function capturePhoto(getPhoto: () => Promise<Photo | null | undefined>): void {
    void submit(async () => {
      const photoUri = await getPhoto()
        .then((photo) => photo && compressPhoto(photo))
        .catch(() => showSnackbar(t('meals.capture.unreadable')));
      return photoUri ? logPhoto(photoUri) : false;
    });
  }

  const header = <StackHeader leading="close" title={placementLabel} />;
  const noteField = (
    <TextField
      isLabelHidden
      icon="chatbubble-ellipses-outline"
      label={t('meals.capture.note')}
      maxLength={limits.NewPhotoMeal.note.maxLength}
      returnKeyType="done"
      value={note}
      onChangeText={setNote}
    />
  );

  if (pendingPhotoUri !== null) {
    return (
      <Screen
        isScrollable={false}
        header={header}
        footer={
          <View style={styles.footer}>
            {noteField}
            <Button
              label={t('meals.capture.usePhoto')}
              isLoading={isSubmitting}
              onPress={() => submit(() => logPhoto(pendingPhotoUri))}
            />
            <Button
              variant="subtle"
              label={t('meals.capture.retake')}
              onPress={() => setPendingPhotoUri(null)}
            />
          </View>
        }
      >
        <Viewfinder>
          <Image
            source={pendingPhotoUri}
            accessible
            accessibilityLabel={t('meals.capture.preview')}
            style={styles.fill}
          />
        </Viewfinder>
      </Screen>
    );
  }

  if (access.status === 'denied' || cameraStatus === 'failed') {
    return (
      <Screen header={header}>
        <CameraUnavailable
          reason={access.status === 'denied' ? 'denied' : 'unavailable'}
          isBusy={isSubmitting}
          onRequestAccess={access.canAskAgain ? access.requestAccess : undefined}
          onPickPhoto={() => capturePhoto(pickPhoto)}
          onType={() => navigation.replace('TypeMeal', placement)}
        />
        {noteField}
      </Screen>
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={header}
      footer={
        <View style={styles.footer}>
          {noteField}
          <View style={styles.controls}>
            <IconButton
              icon="images-outline"
              label={t('meals.capture.gallery')}
              onPress={() => capturePhoto(pickPhoto)}
            />
            <ShutterButton
              disabled={cameraStatus !== 'ready'}
              isLoading={isSubmitting}
              onPress={() => capturePhoto(takePicture)}
            />
            <IconButton
              icon={isFlashOn ? 'flash' : 'flash-off-outline'}
              variant={isFlashOn ? 'primary' : 'surface'}
              label={t(isFlashOn ? 'meals.capture.flashOff' : 'meals.capture.flashOn')}
              onPress={() => setIsFlashOn(!isFlashOn)}
            />
          </View>
        </View>
      }
    >
      <Viewfinder hint={t('meals.capture.hint')}>
        {access.status === 'granted' && isFocused && (
          <CameraView
            ref={camera}
            flash={isFlashOn ? 'on' : 'off'}
            onCameraReady={() => setCameraStatus('ready')}
            onMountError={() => setCameraStatus('failed')}
            style={styles.fill}
          />
        )}
      </Viewfinder>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { gap: spacing.md },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-around' },
});
