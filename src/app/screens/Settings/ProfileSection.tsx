import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountStore, useProfile } from '../../../store/accountStore';
import { formatNumber } from '../../../utils/numbers';
import { ListGroup, ListRow, Sheet, showSnackbar } from '../../components';
import { HandleForm } from '../../components/HandleForm';

export function ProfileSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { handle } = useProfile();
  // Undefined until the first download reaches the guide.
  const guide = useAccountStore((account) => account.guides[0]);
  const [isEditingHandle, setIsEditingHandle] = useState(false);

  return (
    <>
      <ListGroup>
        <ListRow
          icon="at"
          tone="violet"
          title={t('settings.handle.title')}
          subtitle={handle ? `@${handle}` : t('settings.handle.none')}
          onPress={() => setIsEditingHandle(true)}
        />
        <ListRow
          icon="flame"
          title={t('settings.guide.title')}
          subtitle={
            guide &&
            (guide.calorieGuide
              ? t('settings.guide.on', { kcal: formatNumber(guide.calorieGuide) })
              : t('settings.guide.off'))
          }
          onPress={() => navigation.navigate('Guides')}
        />
      </ListGroup>
      <Sheet
        isVisible={isEditingHandle}
        onDismiss={() => setIsEditingHandle(false)}
        title={t('settings.handle.title')}
      >
        <HandleForm
          autoFocus
          onSaved={() => {
            setIsEditingHandle(false);
            showSnackbar(t('settings.handle.saved'));
          }}
        />
      </Sheet>
    </>
  );
}
