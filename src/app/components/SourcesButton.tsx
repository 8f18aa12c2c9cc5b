import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';

export function SourcesButton({ variant = 'link' }: { variant?: 'link' | 'subtle' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant={variant}
      isCompact
      label={t('common.legal.sources')}
      onPress={() => navigation.navigate('Sources')}
    />
  );
}
