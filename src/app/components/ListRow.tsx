import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, spacing } from '../styles/theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconTile, type Tone } from './IconTile';
import { Text } from './Text';
import { Toggle } from './Toggle';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Shown in bold at the end of the row; the title then has the regular weight. */
  value?: string;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  tone,
  leading,
  trailing,
  onPress,
}: ListRowProps) {
  const styles = useStyles();
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} size={36} /> : leading}
      <View style={styles.labels}>
        <Text
          variant={value && !subtitle && !icon ? 'body' : 'bodyStrong'}
          color={tone === 'error' ? 'error' : 'text'}
        >
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </View>
      {value ? (
        <Text variant="bodyStrong" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing === undefined && onPress ? (
        <Icon name="chevron-forward" size={16} color="textSecondary" />
      ) : (
        trailing
      )}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  return (
    <ListRow
      {...rowProps}
      trailing={<Toggle label={rowProps.title} value={value} onChange={onChange} />}
    />
  );
}

export function Divider() {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

/** A card of rows with a divider between each pair. */
export function ListGroup({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <Card style={styles.group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  group: { paddingVertical: 2 },
  divider: { height: 1, backgroundColor: colors.divider },
  row: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 11,
  },
  labels: { flex: 1 },
  value: { maxWidth: '55%' },
}));
