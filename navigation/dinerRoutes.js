import { TransitionPresets } from '@react-navigation/stack';
import { PrivacyScreen } from '../Pages/Privacy/PrivacyScreen';
import { RateScreen } from '../Pages/Rate/RateScreen';
import { SavedCitiesScreen } from '../Pages/SavedCities/SavedCitiesScreen';
import { UnsentReviewsScreen } from '../Pages/UnsentReviews/UnsentReviewsScreen';
import { MainTabs } from './MainTabs';
import { RestaurantTabs } from './RestaurantTabs';

/** Gives each restaurant its own screen instead of changing the parameters of an open one. */
const getRestaurantId = ({ params }) => params.restaurantId;

/** The screens that need no account. The first one opens at launch. */
export const dinerRoutes = [
  { name: 'Main', component: MainTabs },
  { name: 'Restaurant', component: RestaurantTabs, getId: getRestaurantId },
  {
    name: 'Rate',
    component: RateScreen,
    getId: getRestaurantId,
    options: { ...TransitionPresets.ModalSlideFromBottomIOS, gestureEnabled: false },
  },
  { name: 'UnsentReviews', component: UnsentReviewsScreen },
  { name: 'Privacy', component: PrivacyScreen },
  { name: 'SavedCities', component: SavedCitiesScreen },
];
