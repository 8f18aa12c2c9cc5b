import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { saveGuide } from '../../../store/accountStore';
import { Button, Notice } from '../../components';
import { describeApiError } from '../../errorMessages';
import { playSaveHaptic } from '../../haptics';
import { spacing } from '../../styles/theme';
import { convertToInputs, type GuideDraft } from './guideDraft';

interface SaveFooterProps {
  draft: GuideDraft;
  onInvalid: () => void;
  onSaved?: () => void;
}

export function SaveFooter({ draft, onInvalid, onSaved }: SaveFooterProps) {
  const { t } = useTranslation();
  const inputs = convertToInputs(draft);
  const save = useMutation({ mutationFn: saveGuide, onSuccess: playSaveHaptic });

  function submitDraft(): void {
    if (inputs) save.mutate(inputs, { onSuccess: onSaved });
    else onInvalid();
  }

  return (
    <View style={styles.footer}>
      {save.isError && shallow(save.variables, inputs) && (
        <Notice
          tone="error"
          message={t('guide.notSaved', { reason: describeApiError(save.error) })}
        />
      )}
      <Button label={t('common.actions.save')} isLoading={save.isPending} onPress={submitDraft} />
    </View>
  );
}

const styles = StyleSheet.create({ footer: { gap: spacing.sm } });
