import { Column, Text } from '../ui/index.js';
import { useAnnouncement } from '../ui/useAnnouncement.js';

export function FieldError({ message }) {
  useAnnouncement(message);
  if (!message) return null;
  // A phone's Text ignores `aria-live`.
  return (
    <Column accessible role="alert" aria-live="assertive">
      <Text variant="small" color="wrong">
        {message}
      </Text>
    </Column>
  );
}
