import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Member } from '../../../api/circle';
import { i18n } from '../../../i18n';
import { blockMember, endFriendship } from '../../../store/circleActions';
import { useIsOffline } from '../../../store/syncStore';
import type { Relationship } from '../../../utils/circle';
import {
  ActionSheet,
  IconButton,
  requestConfirmation,
  type SheetAction,
  showSnackbar,
} from '../../components';
import { showActionFailure } from './useCircleAction';

async function confirmRemoval(member: Member): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: i18n.t('circle.actions.removeTitle', { handle: member.handle }),
    message: i18n.t('circle.actions.removeMessage'),
    confirmLabel: i18n.t('circle.actions.removeConfirm'),
    isDestructive: true,
  });
  if (isConfirmed) await endFriendship(member).catch(showActionFailure);
}

export async function confirmBlock(member: Member): Promise<void> {
  const { handle } = member;
  const isConfirmed = await requestConfirmation({
    title: i18n.t('circle.actions.blockTitle', { handle }),
    message: i18n.t('circle.actions.blockMessage'),
    confirmLabel: i18n.t('circle.actions.block'),
    isDestructive: true,
  });
  if (!isConfirmed) return;
  await blockMember(member).then(
    () => showSnackbar(i18n.t('circle.actions.blocked', { handle })),
    showActionFailure,
  );
}

interface MemberMenuProps {
  member: Member;
  relationship: Relationship;
  variant?: 'plain' | 'surface';
  style?: StyleProp<ViewStyle>;
}

export function MemberMenu({ member, relationship, variant = 'plain', style }: MemberMenuProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const [isOpen, setIsOpen] = useState(false);
  const { id, handle } = member;

  const actions: SheetAction[] = [];
  if (relationship === 'friend') {
    actions.push({
      label: t('circle.actions.remove'),
      icon: 'person-remove',
      onPress: () => void confirmRemoval(member),
    });
  }
  actions.push({
    label: t('circle.actions.report'),
    icon: 'flag',
    onPress: () => navigation.navigate('ReportMember', { id, handle }),
  });
  if (relationship !== 'blocked') {
    actions.push({
      label: t('circle.actions.block'),
      icon: 'ban',
      isDestructive: true,
      onPress: () => void confirmBlock(member),
    });
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        variant={variant}
        label={t('circle.actions.menu', { handle })}
        disabled={isOffline}
        onPress={() => setIsOpen(true)}
        style={style}
      />
      <ActionSheet
        isVisible={isOpen}
        onDismiss={() => setIsOpen(false)}
        title={t('circle.handle', { handle })}
        actions={actions}
      />
    </>
  );
}
