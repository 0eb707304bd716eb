import { DeleteAccountScreen } from '../Pages/Account/DeleteAccountScreen';
import { DashboardScreen } from '../Pages/Dashboard/DashboardScreen';
import { FeedbackScreen } from '../Pages/Feedback/FeedbackScreen';
import { MenuEditorScreen } from '../Pages/MenuEditor/MenuEditorScreen';
import { MenuItemScreen } from '../Pages/MenuEditor/MenuItemScreen';
import { MenuOrderScreen } from '../Pages/MenuEditor/MenuOrderScreen';
import { MenuImportScreen } from '../Pages/MenuImport/MenuImportScreen';
import { QuestionScreen } from '../Pages/QuestionnaireEditor/QuestionScreen';
import { QuestionnaireEditorScreen } from '../Pages/QuestionnaireEditor/QuestionnaireEditorScreen';
import { QuestionnairePreviewScreen } from '../Pages/QuestionnaireEditor/QuestionnairePreviewScreen';
import { QuestionnaireVersionsScreen } from '../Pages/QuestionnaireEditor/QuestionnaireVersionsScreen';
import { RestaurantEditorScreen } from '../Pages/RestaurantEditor/RestaurantEditorScreen';
import { TablesScreen } from '../Pages/Tables/TablesScreen';

export const managerRoutes = [
  { name: 'Dashboard', component: DashboardScreen },
  { name: 'RestaurantEditor', component: RestaurantEditorScreen },
  { name: 'MenuEditor', component: MenuEditorScreen },
  { name: 'MenuItem', component: MenuItemScreen },
  { name: 'MenuOrder', component: MenuOrderScreen },
  { name: 'MenuImport', component: MenuImportScreen },
  { name: 'Question', component: QuestionScreen },
  { name: 'QuestionnaireEditor', component: QuestionnaireEditorScreen },
  { name: 'QuestionnairePreview', component: QuestionnairePreviewScreen },
  { name: 'QuestionnaireVersions', component: QuestionnaireVersionsScreen },
  { name: 'Tables', component: TablesScreen },
  { name: 'Feedback', component: FeedbackScreen },
  { name: 'DeleteAccount', component: DeleteAccountScreen },
];
