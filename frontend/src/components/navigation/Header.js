import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../../styles/theme.js';
import { SIZE, SPACE } from '../../styles/tokens.js';
import { Row, Text } from '../ui/index.js';

export function Header({ title, left, right }) {
  const styles = useStyles();
  return (
    <View style={[styles.header, { paddingTop: useSafeAreaInsets().top }]}>
      <Row gap="xs" style={styles.row}>
        <View style={styles.side}>{left}</View>
        <Text
          role="heading"
          aria-level={1}
          variant="heading"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        >
          {title}
        </Text>
        <View style={styles.side}>{right}</View>
      </Row>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  header: {
    alignItems: 'center',
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
    backgroundColor: colors.card,
  },
  row: {
    width: '100%',
    maxWidth: SIZE.column,
    minHeight: SIZE.header - 1,
    paddingHorizontal: SPACE.sm,
  },
  side: { minWidth: SIZE.touch },
  title: { flex: 1, minWidth: 0 },
}));
