import { HomeScreen } from '../Pages/Home/HomeScreen';
import { SettingsScreen } from '../Pages/Settings/SettingsScreen';
import { TabNavigator } from './TabNavigator';

const TABS = [
  { name: 'Home', labelKey: 'home.tab', icon: 'silverware-fork-knife', component: HomeScreen },
  { name: 'Settings', labelKey: 'settings.title', icon: 'cog', component: SettingsScreen },
];

export function MainTabs() {
  return <TabNavigator tabs={TABS} />;
}
