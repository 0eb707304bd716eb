import { HomeScreen } from '../Pages/Home/HomeScreen';
import { MapScreen } from '../Pages/Map/MapScreen';
import { ScannerScreen } from '../Pages/Scanner/ScannerScreen';
import { SettingsScreen } from '../Pages/Settings/SettingsScreen';
import { TabNavigator } from './TabNavigator';
import { usePendingAppLink } from './usePendingAppLink';

const TABS = [
  { name: 'Home', labelKey: 'home.tab', icon: 'silverware-fork-knife', component: HomeScreen },
  { name: 'Map', labelKey: 'map.title', icon: 'map-marker-radius', component: MapScreen },
  { name: 'Scan', labelKey: 'scanner.title', icon: 'qrcode-scan', component: ScannerScreen },
  { name: 'Settings', labelKey: 'settings.title', icon: 'cog', component: SettingsScreen },
];

export function MainTabs() {
  usePendingAppLink();
  return <TabNavigator tabs={TABS} />;
}
