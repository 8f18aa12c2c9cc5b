import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Member } from '../../../api/circle';
import type { Relationship } from '../../../utils/circle';
import { Text } from '../../components';
import { radii, spacing, useTheme } from '../../styles/theme';
import { MemberMenu } from './MemberMenu';

const AVATAR_COLORS = ['primaryContainer', 'proteinContainer', 'infoContainer'] as const;
const AVATAR_SIZE = 40;

function Avatar({ handle }: { handle: string }) {
  const { colors } = useTheme();
  const checksum = [...handle].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const color = AVATAR_COLORS[checksum % AVATAR_COLORS.length] ?? 'primaryContainer';
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: colors[color] }]}>
      <Text variant="bodyStrong" maxFontSizeMultiplier={1.3}>
        {handle.charAt(0).toUpperCase()}
      </Text>
    </View>
  );
}

interface MemberHeaderProps {
  member: Member;
  relationship: Relationship;
  subtitle?: string;
}

export function MemberHeader({ member, relationship, subtitle }: MemberHeaderProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Avatar handle={member.handle} />
      <View style={styles.labels}>
        <Text role="heading" variant="bodyStrong">
          {t('circle.handle', { handle: member.handle })}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </View>
      <MemberMenu member={member} relationship={relationship} style={styles.menu} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1 },
  menu: { marginHorizontal: -spacing.md },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
