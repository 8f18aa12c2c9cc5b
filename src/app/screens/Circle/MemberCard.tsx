import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Member } from '../../../api/circle';
import {
  acceptRequest,
  declineRequest,
  endFriendship,
  sendFriendRequest,
  unblockMember,
} from '../../../store/circleActions';
import { useIsOffline } from '../../../store/syncStore';
import type { Relationship } from '../../../utils/circle';
import { Button, Card, Text } from '../../components';
import { spacing } from '../../styles/theme';
import { MemberHeader } from './MemberHeader';
import { useCircleAction } from './useCircleAction';

const ACTIONS = {
  send: { run: sendFriendRequest, variant: 'primary' },
  accept: { run: acceptRequest, variant: 'primary' },
  decline: { run: declineRequest, variant: 'neutral' },
  cancel: { run: endFriendship, variant: 'neutral' },
  unblock: { run: unblockMember, variant: 'neutral' },
} as const;

type ActionName = keyof typeof ACTIONS;

const ACTION_NAMES: Record<Relationship, ActionName[]> = {
  none: ['send'],
  incoming: ['decline', 'accept'],
  outgoing: ['cancel'],
  blocked: ['unblock'],
  friend: [],
};

function ActionButton({ name, member }: { name: ActionName; member: Member }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { run, variant } = ACTIONS[name];
  const action = useCircleAction(
    run,
    name === 'accept' ? t('circle.actions.accepted', { handle: member.handle }) : undefined,
  );
  return (
    <Button
      label={t(`circle.actions.${name}`)}
      variant={variant}
      isCompact
      isLoading={action.isPending}
      disabled={isOffline}
      onPress={() => action.mutate(member)}
      style={styles.button}
    />
  );
}

/** A member, with the next steps that `relationship` allows. */
export function MemberCard(props: { member: Member; relationship: Relationship }) {
  const { t } = useTranslation();
  const { member, relationship } = props;
  const actionNames = ACTION_NAMES[relationship];
  return (
    <Card testID="member-card" style={styles.card}>
      <MemberHeader {...props} subtitle={t(`circle.relationships.${relationship}`)} />
      {relationship === 'incoming' && <Text variant="caption">{t('circle.requests.consent')}</Text>}
      {actionNames.length > 0 && (
        <View style={styles.buttons}>
          {actionNames.map((name) => (
            <ActionButton key={name} name={name} member={member} />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
