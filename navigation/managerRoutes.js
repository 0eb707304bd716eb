import { DeleteAccountScreen } from '../Pages/Account/DeleteAccountScreen';
import { DashboardScreen } from '../Pages/Dashboard/DashboardScreen';
import { RestaurantEditorScreen } from '../Pages/RestaurantEditor/RestaurantEditorScreen';

export const managerRoutes = [
  { name: 'Dashboard', component: DashboardScreen },
  { name: 'RestaurantEditor', component: RestaurantEditorScreen },
  { name: 'DeleteAccount', component: DeleteAccountScreen },
];
