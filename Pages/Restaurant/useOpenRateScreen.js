import { useNavigation } from '@react-navigation/native';
import { useOpenRestaurant } from './RestaurantContext';

export function useOpenRateScreen() {
  const navigation = useNavigation();
  const { restaurant } = useOpenRestaurant();
  return () => navigation.navigate('Rate', { restaurantId: restaurant.id });
}
