import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Card,
  Divider,
  HeroCard,
  Icon,
  type IconName,
  IconTile,
  ListRow,
  Notice,
  Screen,
  StackHeader,
  Text,
  type Tone,
} from '../../components';
import { createStyles, radii, spacing } from '../../styles/theme';

interface SourceCardProps {
  icon: IconName;
  tone: Tone;
  content: {
    title: string;
    body: string;
    formula?: string;
    citation?: string;
    publication?: string;
  };
  url?: string;
}

function SourceCard({ icon, tone, content, url }: SourceCardProps) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile icon={icon} tone={tone} size={36} />
        <Text role="heading" variant="heading" style={styles.title}>
          {content.title}
        </Text>
      </View>
      {content.formula ? (
        <View style={styles.formula}>
          <Text variant="captionStrong">{content.formula}</Text>
        </View>
      ) : null}
      <Text color="textSecondary">{content.body}</Text>
      {url && content.citation ? (
        <View style={styles.citation}>
          <Divider />
          <ListRow
            title={content.citation}
            subtitle={content.publication}
            trailing={<Icon name="open-outline" color="primaryText" />}
            onPress={() => void openURL(url)}
          />
        </View>
      ) : null}
    </Card>
  );
}

export function SourcesScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const sources = t('guide.sources', { returnObjects: true });
  return (
    <Screen header={<StackHeader title={sources.title} />}>
      <HeroCard style={styles.hero}>
        <Text variant="eyebrow" color="onHeroSecondary">
          {sources.eyebrow}
        </Text>
        <Text variant="headline" color="onHero">
          {sources.headline}
        </Text>
      </HeroCard>
      <Notice icon="medkit-outline" message={t('common.legal.disclaimer')} />
      <SourceCard
        icon="flame"
        tone="mint"
        content={sources.resting}
        url="https://doi.org/10.1093/ajcn/51.2.241"
      />
      <SourceCard icon="walk" tone="blue" content={sources.activity} />
      <SourceCard
        icon="pie-chart"
        tone="violet"
        content={sources.macros}
        url="https://doi.org/10.17226/10490"
      />
      <SourceCard
        icon="restaurant"
        tone="mint"
        content={sources.foods}
        url="https://fdc.nal.usda.gov/"
      />
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  hero: { gap: spacing.xs },
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  formula: {
    padding: spacing.md,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.background,
  },
  citation: { marginBottom: -spacing.md },
}));
