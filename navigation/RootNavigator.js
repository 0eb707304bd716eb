import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { OnboardingScreen } from '../Pages/Onboarding/OnboardingScreen';
import { createNavigationTheme } from '../config/libraryThemes';
import { useTheme } from '../context/ThemeContext';
import { useSessionStore, useSettingsStore } from '../hooks/useStores';
import { accountRoutes } from './accountRoutes';
import { curatorRoutes } from './curatorRoutes';
import { dinerRoutes } from './dinerRoutes';
import { managerRoutes } from './managerRoutes';

const Stack = createStackNavigator();

const ONBOARDING_ROUTES = [{ name: 'Onboarding', component: OnboardingScreen }];
const ROUTES_BY_ROLE = { manager: managerRoutes, curator: curatorRoutes };

export function RootNavigator() {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const isMotionReduced = useReducedMotion();
  const isOnboarded = useSettingsStore((settings) => settings.isOnboarded);
  const role = useSessionStore((session) => session.user?.role);

  // A screen that leaves this list also leaves the stack, as a role's screens do on sign-out.
  const routes = isOnboarded
    ? [...dinerRoutes, ...accountRoutes, ...(ROUTES_BY_ROLE[role] ?? [])]
    : ONBOARDING_ROUTES;

  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          cardStyle: { flex: 1 },
          ...(isMotionReduced && { animationEnabled: false }),
        }}
      >
        {routes.map((route) => (
          <Stack.Screen key={route.name} {...route} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
