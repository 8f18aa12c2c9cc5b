import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { NewReport } from '../../../api/circle';
import { limits } from '../../../api/generated/limits';
import { createReport } from '../../../store/circleActions';
import { useCircle } from '../../../store/circleQueries';
import { CIRCLE_MINIMUM_AGE, getRelationship } from '../../../utils/circle';
import {
  Button,
  FieldMessage,
  Notice,
  OptionCard,
  Screen,
  showSnackbar,
  StackHeader,
  Text,
  TextField,
} from '../../components';
import { describeApiError } from '../../errorMessages';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../styles/theme';
import { confirmBlock } from './MemberMenu';

type Reason = NewReport['reason'];

const REASONS: Reason[] = ['harassment', 'inappropriate', 'spam', 'underAge', 'other'];

export function ReportMemberScreen({ route, navigation }: ScreenProps<'ReportMember'>) {
  const { t } = useTranslation();
  const member = route.params;
  const circle = useCircle();
  const [reason, setReason] = useState<Reason | null>(null);
  const [details, setDetails] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const allowLeaving = useDiscardGuard(details.trim() !== '');
  const report = useMutation({ mutationFn: createReport });

  function closeAfterReport(): void {
    const isBlocked = circle !== null && getRelationship(circle, member.id) === 'blocked';
    const blockAction = {
      label: t('circle.actions.block'),
      onPress: () => void confirmBlock(member),
    };
    showSnackbar(t('circle.report.sent'), isBlocked ? undefined : blockAction);
    allowLeaving();
    navigation.goBack();
  }

  function submitReport(): void {
    setHasSubmitted(true);
    if (reason === null) return;
    report.mutate({ userId: member.id, reason, details }, { onSuccess: closeAfterReport });
  }

  return (
    <Screen
      header={<StackHeader leading="close" title={t('circle.report.title')} />}
      footer={
        <>
          {report.error && <Notice tone="error" message={describeApiError(report.error)} />}
          <Button
            label={t('circle.report.send')}
            isLoading={report.isPending}
            onPress={submitReport}
          />
        </>
      }
    >
      <View style={styles.labels}>
        <Text role="heading" variant="headline">
          {t('circle.report.question', { handle: member.handle })}
        </Text>
        <Text color="textSecondary">{t('circle.report.explanation')}</Text>
      </View>
      <FieldMessage error={hasSubmitted && !reason ? t('circle.report.reasonRequired') : null} />
      <View role="radiogroup" aria-label={t('circle.report.reason')} style={styles.reasons}>
        {REASONS.map((value) => (
          <OptionCard
            key={value}
            title={t(`circle.report.reasons.${value}`, { age: CIRCLE_MINIMUM_AGE })}
            isSelected={value === reason}
            onPress={() => setReason(value)}
          />
        ))}
      </View>
      <TextField
        label={t('circle.report.details')}
        multiline
        maxLength={limits.NewReport.details.maxLength}
        value={details}
        onChangeText={setDetails}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ labels: { gap: spacing.xs }, reasons: { gap: spacing.sm } });
