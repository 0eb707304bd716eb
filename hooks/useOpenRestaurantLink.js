import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTableStore } from './useStores';

/** Returns a function that opens a parsed link on the Menu tab and remembers its table. */
export function useOpenRestaurantLink() {
  const navigation = useNavigation();
  const rememberTable = useTableStore((tables) => tables.rememberTable);

  return useCallback(
    ({ restaurantId, tableToken }) => {
      rememberTable(restaurantId, tableToken);
      // Unlike `navigate`, a push never closes a form that lies above another restaurant.
      navigation.dispatch(StackActions.push('Restaurant', { restaurantId, initialTab: 'Menu' }));
    },
    [navigation, rememberTable],
  );
}
