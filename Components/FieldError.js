import { useIosAnnouncement } from '../hooks/useIosAnnouncement';
import { Text } from './Text';

export function FieldError({ message }) {
  useIosAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" aria-live="polite" variant="bodySmall" color="primaryText">
      {message}
    </Text>
  );
}
