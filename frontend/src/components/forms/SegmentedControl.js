import { View } from 'react-native';
import { createStyles } from '../../styles/theme.js';
import { RADIUS, SIZE, SPACE } from '../../styles/tokens.js';
import { Icon, Text, Touchable } from '../ui/index.js';

/** `options` are `{ value, label, icon? }`. With `fitLabels`, a longer label gets a wider segment. */
export function SegmentedControl({ label, options, value, onChange, fitLabels }) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'brand' : 'muted';
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              fitLabels ? styles.fitted : styles.equal,
              isSelected && styles.selected,
            ]}
          >
            {option.icon && <Icon name={option.icon} size={14} color={color} />}
            <Text
              variant="small"
              weight="semibold"
              color={color}
              align="center"
              style={styles.label}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: RADIUS.card, backgroundColor: colors.line },
  segment: {
    minHeight: SIZE.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.xs,
    borderWidth: 3,
    borderColor: colors.line,
    borderRadius: RADIUS.card,
  },
  equal: { flex: 1 },
  fitted: { flexGrow: 1, flexShrink: 1 },
  selected: { backgroundColor: colors.card },
  label: { flexShrink: 1 },
}));
