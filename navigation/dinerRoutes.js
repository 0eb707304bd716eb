import { MainTabs } from './MainTabs';

/** The screens that need no account. The first one opens at launch. */
export const dinerRoutes = [{ name: 'Main', component: MainTabs }];
