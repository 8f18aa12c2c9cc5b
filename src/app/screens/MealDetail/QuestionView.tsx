import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { limits } from '../../../api/generated/limits';
import type { Meal } from '../../../api/types';
import { answerQuestion } from '../../../store/mealActions';
import { Badge, Button, HeroCard, OptionCard, Text } from '../../components';
import { saveChange } from '../../components/meals/saving';
import { spacing } from '../../styles/theme';
import { SendField } from './SendField';

const SMALLEST_ICON_SIZE = 15;
const ICON_SIZE_STEP = 6;

export function QuestionView({ meal }: { meal: Meal }) {
  const { t } = useTranslation();
  const sendAnswer = (answer: string | null) => void saveChange(answerQuestion(meal.id, answer));
  return (
    <>
      <HeroCard style={styles.hero}>
        <Badge label={t('meals.states.question')} />
        <Text role="heading" variant="headline" color="onHero">
          {meal.question}
        </Text>
      </HeroCard>
      {meal.questionOptions?.map((option, index) => (
        <OptionCard
          key={option}
          icon="restaurant"
          iconSize={SMALLEST_ICON_SIZE + index * ICON_SIZE_STEP}
          title={option}
          subtitle={meal.questionOptionDetails?.[index]}
          onPress={() => sendAnswer(option)}
        />
      ))}
      <SendField
        label={t('meals.question.freeText')}
        sendLabel={t('meals.question.send')}
        maxLength={limits.MealAnswer.answer.maxLength}
        onSend={sendAnswer}
      />
      <Button variant="link" label={t('meals.question.unsure')} onPress={() => sendAnswer(null)} />
    </>
  );
}

const styles = StyleSheet.create({ hero: { gap: spacing.md, paddingVertical: spacing.xl } });
