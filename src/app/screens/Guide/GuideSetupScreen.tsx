import { createStackNavigator } from '@react-navigation/stack';
import { useState } from 'react';
import { screenOptions } from '../../navigation/screenOptions';
import { createDraft, type GuideDraft, type GuideSection, SECTIONS } from './guideDraft';
import { GuideReview } from './GuideReview';
import { SetupStep } from './SetupStep';

const Steps = createStackNavigator<Record<GuideSection | 'review', undefined>>();

/** Saving sets the profile's `guideSetupDone`, upon which the root navigator shows the tabs. */
export function GuideSetupScreen() {
  const [draft, setDraft] = useState(() => createDraft(null));

  function updateDraft(changes: Partial<GuideDraft>): void {
    setDraft((previous) => ({ ...previous, ...changes }));
  }

  return (
    <Steps.Navigator screenOptions={screenOptions}>
      {SECTIONS.map((section, index) => (
        <Steps.Screen key={section} name={section}>
          {({ navigation }) => (
            <SetupStep
              section={section}
              draft={draft}
              onChange={updateDraft}
              onContinue={() => navigation.navigate(SECTIONS[index + 1] ?? 'review')}
            />
          )}
        </Steps.Screen>
      ))}
      <Steps.Screen name="review">
        {() => <GuideReview draft={draft} onChange={updateDraft} />}
      </Steps.Screen>
    </Steps.Navigator>
  );
}
