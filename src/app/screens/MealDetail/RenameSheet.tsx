import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { limits } from '../../../api/generated/limits';
import type { Meal } from '../../../api/types';
import { updateMeal } from '../../../store/mealActions';
import { Button, Sheet, TextField } from '../../components';
import { saveChange } from '../../components/meals/saving';
import { validateName } from '../../components/meals/validation';
import { confirmDiscard } from '../../hooks/useDiscardGuard';

interface RenameSheetProps {
  meal: Meal;
  isVisible: boolean;
  onDismiss: () => void;
}

export function RenameSheet({ meal, isVisible, onDismiss }: RenameSheetProps) {
  const { t } = useTranslation();
  const isDirty = useRef(false);

  function closeSheet(): void {
    isDirty.current = false;
    onDismiss();
  }

  async function confirmDismissal(): Promise<void> {
    if (!isDirty.current || (await confirmDiscard())) closeSheet();
  }

  async function saveName(name: string): Promise<void> {
    if (await saveChange(updateMeal(meal.id, { name }))) closeSheet();
  }

  return (
    <Sheet isVisible={isVisible} onDismiss={confirmDismissal} title={t('meals.menu.rename')}>
      <NameForm
        initialName={meal.name ?? ''}
        onChange={(name) => (isDirty.current = name !== meal.name)}
        onSave={saveName}
      />
    </Sheet>
  );
}

interface NameFormProps {
  initialName: string;
  onChange: (name: string) => void;
  onSave: (name: string) => void;
}

function NameForm({ initialName, onChange, onSave }: NameFormProps) {
  const { t } = useTranslation();
  const [name, setName] = useState(initialName);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const error = validateName(name);

  function submitName(): void {
    setHasSubmitted(true);
    if (!error) onSave(name.trim());
  }

  return (
    <>
      <TextField
        autoFocus
        selectTextOnFocus
        label={t('meals.manual.name')}
        maxLength={limits.MealUpdate.name.maxLength}
        returnKeyType="done"
        value={name}
        onChangeText={(text) => {
          setName(text);
          onChange(text);
        }}
        onSubmitEditing={submitName}
        error={hasSubmitted ? error : null}
      />
      <Button label={t('common.actions.save')} onPress={submitName} />
    </>
  );
}
