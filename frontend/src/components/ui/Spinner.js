import { ActivityIndicator } from 'react-native';
import { useColors } from '../../styles/theme.js';

/** Takes the place of a row's chevron while its action runs. */
export const Spinner = () => <ActivityIndicator color={useColors().brand} aria-label="Working" />;
