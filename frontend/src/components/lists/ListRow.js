import { StyleSheet, View } from 'react-native';
import { SIZE, SPACE } from '../../styles/tokens.js';
import { Column, Icon, IconCircle, Text, Touchable } from '../ui/index.js';

/** With `onPress`, the row is a button and `trailing` defaults to a chevron. */
export function ListRow({
  icon,
  tone,
  leading,
  title,
  titleLines,
  subtitle,
  trailing,
  onPress,
  children,
  ...props
}) {
  const content = (
    <>
      {leading ?? (icon && <IconCircle icon={icon} tone={tone} />)}
      <Column fill>
        <Text weight="semibold" numberOfLines={titleLines}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="small" color="muted">
            {subtitle}
          </Text>
        )}
        {children}
      </Column>
      {trailing ?? (onPress && <Icon name="chevron-forward" color="muted" />)}
    </>
  );
  if (!onPress)
    return (
      <View style={styles.row} {...props}>
        {content}
      </View>
    );
  return (
    <Touchable onPress={() => onPress()} style={styles.row} {...props}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZE.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.md,
  },
});
