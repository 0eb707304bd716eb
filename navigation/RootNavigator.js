import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { OnboardingScreen } from '../Pages/Onboarding/OnboardingScreen';
import { createNavigationTheme } from '../config/libraryThemes';
import { useTheme } from '../context/ThemeContext';
import { useSessionStore, useSettingsStore } from '../hooks/useStores';
import { accountRoutes } from './accountRoutes';
import { dinerRoutes } from './dinerRoutes';
import { useSignInPrompt } from './useSignInPrompt';

const Stack = createStackNavigator();

const ONBOARDING_ROUTES = [{ name: 'Onboarding', component: OnboardingScreen }];
/** These screens and their libraries are not imported, so that a diner's launch skips them. */
const ROUTE_LOADERS_BY_ROLE = {
  manager: () => require('./managerRoutes').managerRoutes,
  curator: () => require('./curatorRoutes').curatorRoutes,
};

export function RootNavigator() {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const isMotionReduced = useReducedMotion();
  const isOnboarded = useSettingsStore((settings) => settings.isOnboarded);
  const user = useSessionStore((session) => session.user);
  const navigationRef = useNavigationContainerRef();
  useSignInPrompt(navigationRef);

  // A screen leaves the stack when it leaves this list (sign-out) or its key changes (another user).
  const userRoutes = user
    ? ROUTE_LOADERS_BY_ROLE[user.role]().map((route) => ({ ...route, navigationKey: user.id }))
    : [];
  const routes = isOnboarded
    ? [...dinerRoutes, ...accountRoutes, ...userRoutes]
    : ONBOARDING_ROUTES;

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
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
