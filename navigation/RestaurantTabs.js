import { useEffect } from 'react';
import { AboutTab } from '../Pages/Restaurant/AboutTab';
import { MenuTab } from '../Pages/Restaurant/MenuTab';
import { RestaurantScreen } from '../Pages/Restaurant/RestaurantScreen';
import { ReviewsTab } from '../Pages/Restaurant/ReviewsTab';
import { TabNavigator } from './TabNavigator';

const TABS = [
  { name: 'About', labelKey: 'restaurant.tabs.about', icon: 'storefront', component: AboutTab },
  { name: 'Menu', labelKey: 'restaurant.tabs.menu', icon: 'book-open-variant', component: MenuTab },
  {
    name: 'Reviews',
    labelKey: 'restaurant.tabs.reviews',
    icon: 'message-star',
    component: ReviewsTab,
  },
];

export function RestaurantTabs({ navigation, route }) {
  const { restaurantId, initialTab, screen } = route.params;
  const tabName = initialTab ?? screen;

  // A mounted navigator follows only the `screen` parameter, as when a link names the open restaurant.
  useEffect(() => {
    if (initialTab) navigation.setParams({ screen: initialTab, initialTab: undefined });
  }, [initialTab, navigation]);

  return (
    <RestaurantScreen restaurantId={restaurantId} initialTab={tabName}>
      {/* Back leaves the restaurant from every tab. */}
      <TabNavigator tabs={TABS} initialRouteName={tabName} backBehavior="none" />
    </RestaurantScreen>
  );
}
