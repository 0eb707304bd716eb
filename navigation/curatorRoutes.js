import { CuratorQueueScreen } from '../Pages/Curator/CuratorQueueScreen';
import { CuratorRestaurantScreen } from '../Pages/Curator/CuratorRestaurantScreen';

export const curatorRoutes = [
  { name: 'CuratorQueue', component: CuratorQueueScreen },
  { name: 'CuratorRestaurant', component: CuratorRestaurantScreen },
];
