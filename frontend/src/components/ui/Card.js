import { View } from 'react-native';
import { createStyles } from '../../styles/theme.js';
import { CARD_SHADOW, RADIUS, SPACE } from '../../styles/tokens.js';

/** `hero` is the teal card that leads a screen; its text takes `onHero` or `heroMuted`. */
export function Card({ hero, style, ...props }) {
  const styles = useStyles();
  return <View style={[styles.card, hero && styles.hero, style]} {...props} />;
}

const useStyles = createStyles((colors) => ({
  card: {
    ...CARD_SHADOW,
    padding: SPACE.lg,
    gap: SPACE.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
  hero: { gap: SPACE.sm, borderRadius: RADIUS.hero, backgroundColor: colors.hero },
}));
