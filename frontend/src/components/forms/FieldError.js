import { Text } from '../ui/index.js';

export function FieldError({ message }) {
  if (!message) return null;
  return (
    <Text role="alert" aria-live="assertive" variant="small" color="wrong">
      {message}
    </Text>
  );
}
