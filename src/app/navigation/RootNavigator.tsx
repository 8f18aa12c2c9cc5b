import { createStackNavigator } from '@react-navigation/stack';
import { useAccountStore } from '../../store/accountStore';
import { useSessionStore } from '../../store/sessionStore';
import { AddFoodScreen } from '../screens/AddFood/AddFoodScreen';
import { AddMealScreen } from '../screens/AddMeal/AddMealScreen';
import { CaptureScreen } from '../screens/Capture/CaptureScreen';
import { FriendMealScreen } from '../screens/Circle/FriendMealScreen';
import { ReportMemberScreen } from '../screens/Circle/ReportMemberScreen';
import { EditFoodScreen } from '../screens/EditFood/EditFoodScreen';
import { GuideSetupScreen } from '../screens/Guide/GuideSetupScreen';
import { GuidesScreen } from '../screens/Guide/GuidesScreen';
import { ManualMealScreen } from '../screens/ManualMeal/ManualMealScreen';
import { MealDetailScreen } from '../screens/MealDetail/MealDetailScreen';
import { PaywallScreen } from '../screens/Paywall/PaywallScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { CodeScreen } from '../screens/SignIn/CodeScreen';
import { WelcomeScreen } from '../screens/SignIn/WelcomeScreen';
import { SourcesScreen } from '../screens/Sources/SourcesScreen';
import { TypeMealScreen } from '../screens/TypeMeal/TypeMealScreen';
import { WeightEntryScreen } from '../screens/Weight/WeightEntryScreen';
import { modalOptions, overlayOptions, screenOptions } from './screenOptions';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createStackNavigator<RootStackParamList>();

function useAccountStage(): 'signedOut' | 'setup' | 'ready' {
  const isSignedIn = useSessionStore((session) => session.phase === 'signedIn');
  const isSetUp = useAccountStore((account) => account.profile?.guideSetupDone);
  if (!isSignedIn) return 'signedOut';
  return isSetUp ? 'ready' : 'setup';
}

export function RootNavigator() {
  const stage = useAccountStage();
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      {stage === 'signedOut' && (
        <Stack.Group>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="Code" component={CodeScreen} />
        </Stack.Group>
      )}
      {stage === 'setup' && <Stack.Screen name="GuideSetup" component={GuideSetupScreen} />}
      {stage === 'ready' && (
        <Stack.Group>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="AddMeal" component={AddMealScreen} options={overlayOptions} />
          <Stack.Screen name="TypeMeal" component={TypeMealScreen} options={modalOptions} />
          <Stack.Screen name="Capture" component={CaptureScreen} options={modalOptions} />
          <Stack.Screen name="ManualMeal" component={ManualMealScreen} options={modalOptions} />
          <Stack.Screen name="MealDetail" component={MealDetailScreen} />
          <Stack.Screen name="AddFood" component={AddFoodScreen} options={modalOptions} />
          <Stack.Screen name="EditFood" component={EditFoodScreen} options={modalOptions} />
          <Stack.Screen name="WeightEntry" component={WeightEntryScreen} options={modalOptions} />
          <Stack.Screen name="FriendMeal" component={FriendMealScreen} />
          <Stack.Screen name="ReportMember" component={ReportMemberScreen} options={modalOptions} />
          <Stack.Screen name="Guides" component={GuidesScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Paywall" component={PaywallScreen} options={modalOptions} />
        </Stack.Group>
      )}
      <Stack.Screen name="Sources" component={SourcesScreen} navigationKey={stage} />
    </Stack.Navigator>
  );
}
