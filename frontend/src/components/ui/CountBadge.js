import { View } from 'react-native';
import { createStyles } from '../../styles/theme.js';
import { RADIUS, SPACE } from '../../styles/tokens.js';
import { Text } from './Text.js';

export function CountBadge({ count, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, style]}>
      <Text variant="caption" weight="bold" color="onBrand" maxFontSizeMultiplier={1.2}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  badge: {
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: SPACE.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.wrong,
  },
}));
