import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Closes an overlay when its screen loses focus, as to an app link. It would cover the next screen. */
export function useCloseOnBlur(isOpen, onClose) {
  const navigation = useNavigation();
  useEffect(() => {
    if (!isOpen) return undefined;
    return navigation.addListener('blur', () => onClose());
  }, [isOpen, navigation, onClose]);
}
