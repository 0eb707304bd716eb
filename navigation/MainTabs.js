import { SettingsScreen } from '../Pages/Settings/SettingsScreen';
import { TabNavigator } from './TabNavigator';

const TABS = [
  { name: 'Settings', labelKey: 'settings.title', icon: 'cog', component: SettingsScreen },
];

export function MainTabs() {
  return <TabNavigator tabs={TABS} />;
}
