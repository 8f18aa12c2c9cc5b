import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FieldMessage, Notice, OptionCard } from '../../components';
import { useUnits } from '../../hooks/useUnits';
import { spacing } from '../../styles/theme';
import { BirthDateFields } from './BirthDateFields';
import { BodyFields } from './BodyFields';
import {
  ACTIVITY_FACTORS,
  getEffectiveGoal,
  getKeys,
  getLossRestriction,
  type GuideFieldsProps,
  type GuideSection,
  listAvailableGoals,
  SEXES,
} from './guideDraft';

interface ChoicesProps<Value extends string> {
  label: string;
  options: { value: Value; title: string; subtitle?: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
  showsErrors: boolean;
}

function Choices<Value extends string>({
  label,
  options,
  value,
  onChange,
  showsErrors,
}: ChoicesProps<Value>) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={label} style={styles.choices}>
      {options.map((option) => (
        <OptionCard
          key={option.value}
          title={option.title}
          subtitle={option.subtitle}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
      <FieldMessage
        error={showsErrors && value === null ? t('guide.errors.choiceMissing') : null}
      />
    </View>
  );
}

function SexFields({ draft, onChange, showsErrors }: GuideFieldsProps) {
  const { t } = useTranslation();
  return (
    <Choices
      label={t('guide.sections.sex.label')}
      options={SEXES.map((value) => ({ value, title: t(`guide.sex.${value}`) }))}
      value={draft.sex}
      onChange={(sex) => onChange({ sex })}
      showsErrors={showsErrors}
    />
  );
}

function ActivityFields({ draft, onChange, showsErrors }: GuideFieldsProps) {
  const { t } = useTranslation();
  return (
    <Choices
      label={t('guide.sections.activity.label')}
      options={getKeys(ACTIVITY_FACTORS).map((value) => ({
        value,
        title: t(`guide.activity.${value}.title`),
        subtitle: t(`guide.activity.${value}.subtitle`),
      }))}
      value={draft.activity}
      onChange={(activity) => onChange({ activity })}
      showsErrors={showsErrors}
    />
  );
}

function GoalFields({ draft, onChange, showsErrors }: GuideFieldsProps) {
  const { t } = useTranslation();
  const { weightUnit } = useUnits();
  const restriction = getLossRestriction(draft);
  return (
    <>
      <Choices
        label={t('guide.sections.goal.label')}
        options={listAvailableGoals(draft).map((value) => ({
          value,
          title: t(`guide.goal.${value}.title`),
          subtitle: t(`guide.goal.${value}.${weightUnit}`),
        }))}
        value={getEffectiveGoal(draft)}
        onChange={(goal) => onChange({ goal })}
        showsErrors={showsErrors}
      />
      {restriction && <Notice message={t(`guide.lossRestriction.${restriction}`)} />}
    </>
  );
}

const FIELDS_BY_SECTION: Record<GuideSection, ComponentType<GuideFieldsProps>> = {
  birthDate: BirthDateFields,
  sex: SexFields,
  body: BodyFields,
  activity: ActivityFields,
  goal: GoalFields,
};

export function GuideFields({ section, ...props }: GuideFieldsProps & { section: GuideSection }) {
  const Fields = FIELDS_BY_SECTION[section];
  return <Fields {...props} />;
}

const styles = StyleSheet.create({
  choices: { gap: spacing.md },
});
