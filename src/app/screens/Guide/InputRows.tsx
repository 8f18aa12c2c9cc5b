import { format } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { parseLocalDate } from '../../../utils/dates';
import { formatNumber } from '../../../utils/numbers';
import { convertToFeetAndInches } from '../../../utils/units';
import { ListGroup, ListRow } from '../../components';
import { joinLabels } from '../../components/meals/labels';
import { useUnits } from '../../hooks/useUnits';
import { formatWeight } from '../Weight/formatWeight';
import {
  getEffectiveGoal,
  type GuideDraft,
  type GuideSection,
  isSectionValid,
  listSections,
} from './guideDraft';

interface InputRowsProps {
  draft: GuideDraft;
  onSelect: (section: GuideSection) => void;
}

export function InputRows({ draft, onSelect }: InputRowsProps) {
  const { t } = useTranslation();
  const { heightUnit, weightUnit } = useUnits();

  function formatBody(heightCm: number, weightKg: number): string {
    const { feet, inches } = convertToFeetAndInches(heightCm);
    const height =
      heightUnit === 'cm'
        ? t('common.quantity', { value: formatNumber(heightCm, 2), unit: t('common.units.cm') })
        : t('guide.body.imperialHeight', { feet, inches: formatNumber(inches, 2) });
    return joinLabels(height, formatWeight(weightKg, weightUnit));
  }

  const { birthDate, sex, heightCm, weightKg, activity } = draft;
  const values: Record<GuideSection, string | null> = {
    birthDate: birthDate && format(parseLocalDate(birthDate), 'PP'),
    sex: sex && t(`guide.sex.${sex}`),
    body: heightCm && weightKg ? formatBody(heightCm, weightKg) : null,
    activity: activity && t(`guide.activity.${activity}.title`),
    goal: t(`guide.goal.${getEffectiveGoal(draft)}.title`),
  };

  return (
    <ListGroup>
      {listSections(draft).map((section) => (
        <ListRow
          key={section}
          title={t(`guide.sections.${section}.label`)}
          value={(isSectionValid(draft, section) && values[section]) || t('guide.notSet')}
          onPress={() => onSelect(section)}
        />
      ))}
    </ListGroup>
  );
}
