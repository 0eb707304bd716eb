import { DashboardScreen } from '../Pages/Dashboard/DashboardScreen';

export const managerRoutes = [{ name: 'Dashboard', component: DashboardScreen }];
