import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { getCardTheme } from '@wellmet/core';
import { useMemo, type ComponentType } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { ProfileSetupScreen } from '../components/views/profile/ProfileSetupScreen';
import { useRecords } from '../hooks/use-records';
import { ConfirmProvider } from '../providers/ConfirmProvider';
import { CardThemeContext } from '../providers/contexts';
import { ToastProvider } from '../providers/ToastProvider';
import { AccountListeners } from './AccountListeners';
import type { RootParams } from './route-params';
import { SCREENS } from './screens';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootParams>();
const SCREEN_ENTRIES = Object.entries(SCREENS) as [keyof RootParams, ComponentType][];

/** Everything that a signed-in user sees. */
export function AccountNavigator() {
  const [profile] = useRecords('profiles');
  const isMotionReduced = useReducedMotion();
  const cardTheme = getCardTheme(profile?.themeId);
  const navigationTheme = useMemo(
    () => ({ ...DarkTheme, colors: { ...DarkTheme.colors, background: cardTheme.base } }),
    [cardTheme],
  );

  return (
    <CardThemeContext value={cardTheme}>
      <NavigationContainer theme={navigationTheme}>
        <ToastProvider>
          <ConfirmProvider>
            <Stack.Navigator
              screenOptions={{
                headerShown: false,
                animation: isMotionReduced ? 'fade' : 'default',
              }}
            >
              {profile ? (
                <>
                  <Stack.Screen name="Tabs" component={TabNavigator} />
                  {SCREEN_ENTRIES.map(([name, component]) => (
                    <Stack.Screen key={name} name={name} component={component} />
                  ))}
                </>
              ) : (
                <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
              )}
            </Stack.Navigator>
            {profile && <AccountListeners />}
          </ConfirmProvider>
        </ToastProvider>
      </NavigationContainer>
    </CardThemeContext>
  );
}
