import { Children } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../styles/theme.js';
import { Card } from '../ui/index.js';

/** A card of a few rows with lines between them. A long list belongs in a FlatList. */
export function ListCard({ children }) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 && styles.separated}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { gap: 0, paddingVertical: 0 },
  separated: { borderTopWidth: 1, borderTopColor: colors.line },
}));
