import { useTranslation } from 'react-i18next';
import { ListGroup, Notice, SwitchRow } from '../../components';
import { getBirthDateError, type GuideFieldsProps, isGuideEnabled, isMinor } from './guideDraft';

export function GuideSwitch({ draft, onChange }: Omit<GuideFieldsProps, 'showsErrors'>) {
  const { t } = useTranslation();
  return (
    <>
      <ListGroup>
        <SwitchRow
          title={t('guide.toggle.title')}
          subtitle={t('guide.toggle.subtitle')}
          value={isGuideEnabled(draft)}
          onChange={(enabled) => onChange({ enabled })}
        />
      </ListGroup>
      {isMinor(draft) && !getBirthDateError(draft) && <Notice message={t('guide.minorNote')} />}
    </>
  );
}
