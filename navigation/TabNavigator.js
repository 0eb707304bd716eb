// The only use of material-bottom-tabs, which has no release for React Navigation 7.
import { createMaterialBottomTabNavigator } from '@react-navigation/material-bottom-tabs';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../Components/Icon';
import { useStyles, useTheme } from '../context/ThemeContext';
import { useTranslation } from '../hooks/useTranslation';

const Tabs = createMaterialBottomTabNavigator();

/** @param {{tabs: {name: string, labelKey: string, icon: string, component: Function}[]}} props */
export function TabNavigator({ tabs, ...navigatorProps }) {
  const { t } = useTranslation();
  const { colors, spacing } = useTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();

  return (
    <Tabs.Navigator
      activeColor={colors.onPrimary}
      inactiveColor={colors.onPrimary}
      barStyle={styles.bar}
      keyboardHidesNavigationBar={false}
      // The bar's own padding under the labels counts toward the inset.
      safeAreaInsets={{ bottom: Math.max(insets.bottom - spacing.md, 0) }}
      {...navigatorProps}
    >
      {tabs.map(({ name, labelKey, icon, component }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{
            tabBarLabel: t(labelKey),
            tabBarAccessibilityLabel: t(labelKey),
            tabBarIcon: () => <Icon name={icon} color="onPrimary" />,
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}

const createStyles = ({ colors, radii }) =>
  StyleSheet.create({
    bar: {
      backgroundColor: colors.primary,
      borderTopLeftRadius: radii.tabBar,
      borderTopRightRadius: radii.tabBar,
      overflow: 'hidden',
      // The screen continues under the rounded corners, so tab screens add this much bottom padding.
      marginTop: -radii.tabBar,
    },
  });
