import { useNavigation } from '@react-navigation/native';
import { useTranslation } from '../hooks/useTranslation';
import { IconButton } from './IconButton';

/** Leaves the screen. A modal screen shows a cross. */
export function BackButton({ isModal = false, ...props }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={isModal ? 'close' : 'arrow-left'}
      label={t(isModal ? 'common.close' : 'common.back')}
      onPress={navigation.goBack}
      {...props}
    />
  );
}
