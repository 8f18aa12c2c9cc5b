import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { initializeDatabase } from '../database/connection';
import type { SqlConnection } from '../database/types';
import { useAccountStore } from '../store/accountStore';
import { queryClient, refreshLocalQueries } from '../store/queries';
import { buildSession } from './builders';
import { createSqlJsConnection } from './sqlJsConnection';

const Stack = createStackNavigator();

/** Prepares the stores of a downloaded, empty account whose synchronization is stopped. */
export async function openTestAccount(): Promise<SqlConnection> {
  const sql = await createSqlJsConnection();
  await initializeDatabase(sql, refreshLocalQueries);
  queryClient.clear();
  const { profile } = buildSession({ weightUnit: 'kg' });
  useAccountStore.setState({ profile, download: 'complete' });
  return sql;
}

/** Renders `screen` as the only route of a stack. */
export function renderScreen<Props>(screen: ComponentType<Props>): void {
  render(
    <QueryClientProvider client={queryClient}>
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Screen" component={screen as ComponentType} initialParams={{}} />
        </Stack.Navigator>
      </NavigationContainer>
    </QueryClientProvider>,
  );
}
