import Ionicons from '@expo/vector-icons/Ionicons';
import { useColors } from '../../styles/theme.js';

/** Decorative: the control or text beside an icon carries its meaning. */
export function Icon({ name, size = 20, color = 'text' }) {
  return <Ionicons name={name} size={size} color={useColors()[color]} aria-hidden />;
}
