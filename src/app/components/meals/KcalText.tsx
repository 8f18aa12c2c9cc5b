import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../../utils/numbers';
import { typography } from '../../styles/theme';
import { Text, type TextVariant } from '../Text';

interface KcalTextProps {
  kcal: number;
  variant?: TextVariant;
}

/** A bold number followed by a small "kcal". */
export function KcalText({ kcal, variant = 'bodyStrong' }: KcalTextProps) {
  const { t } = useTranslation();
  return (
    <Text variant="caption" style={{ lineHeight: typography[variant].lineHeight }}>
      <Text variant={variant}>{formatNumber(kcal)}</Text> {t('common.units.kcal')}
    </Text>
  );
}
