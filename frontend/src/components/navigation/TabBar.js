import { StyleSheet, View } from 'react-native';
import { SIZE, SPACE } from '../../styles/tokens.js';
import { Icon, Text, Touchable } from '../ui/index.js';

/** `tabs` are `{ route, label, icon }`. */
export function TabBar({ tabs, activeRoute, onSelect }) {
  return (
    <View role="tablist" aria-label="Main" style={styles.bar}>
      {tabs.map(({ route, label, icon }) => {
        const isActive = route === activeRoute;
        const color = isActive ? 'brand' : 'muted';
        return (
          <Touchable
            key={route}
            role="tab"
            aria-selected={isActive}
            onPress={() => onSelect(route)}
            style={styles.tab}
          >
            <Icon name={isActive ? icon : `${icon}-outline`} size={24} color={color} />
            <Text
              variant="caption"
              weight={isActive ? 'semibold' : 'regular'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  tab: {
    flex: 1,
    minHeight: SIZE.header,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs / 2,
  },
});
