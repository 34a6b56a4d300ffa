import { ActivityIndicator, StyleSheet } from 'react-native';
import { useColors } from '../../styles/theme.js';
import { SPACE } from '../../styles/tokens.js';
import { Column } from './Column.js';
import { Text } from './Text.js';

export function LoadingState({ message }) {
  return (
    <Column gap="md" align="center" style={styles.container}>
      <ActivityIndicator size="large" color={useColors().brand} aria-label="Loading" />
      {message && (
        <Text color="muted" align="center">
          {message}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', padding: SPACE.xxl },
});
