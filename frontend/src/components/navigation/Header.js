import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../../styles/theme.js';
import { SIZE, SPACE } from '../../styles/tokens.js';
import { Row, Text } from '../ui/index.js';

export function Header({ title, left, right }) {
  const styles = useStyles();
  // A right side wider than an icon is offset by a spacer, which shrinks before the title wraps.
  const [spacerWidth, setSpacerWidth] = useState(0);
  const measureRight = ({ nativeEvent: { layout } }) =>
    setSpacerWidth(Math.max(0, Math.round(layout.width) - SIZE.touch));
  return (
    <View style={[styles.header, { paddingTop: useSafeAreaInsets().top }]}>
      <Row gap="xs" style={styles.row}>
        <View style={styles.side}>{left}</View>
        <View style={styles.middle}>
          <View style={[styles.spacer, { width: spacerWidth }]} />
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
        </View>
        <View style={styles.side} onLayout={measureRight}>
          {right}
        </View>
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
  middle: { flex: 1, flexDirection: 'row' },
  spacer: { flexShrink: 1 },
  title: { flexGrow: 1, flexShrink: 0, maxWidth: '100%' },
}));
