import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useWindowDimensions } from 'react-native';
import { Column, Logo, Row, Text } from '../../components/ui/index.js';
import { createStyles } from '../../styles/theme.js';
import { SPACE } from '../../styles/tokens.js';

const CARD_OVERLAP = 36;
// In a narrower window, the headline's second line wraps at the display size.
const MIN_DISPLAY_HEADLINE_WIDTH = 360;

export function WelcomeHero() {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const headlineVariant = width < MIN_DISPLAY_HEADLINE_WIDTH ? 'title' : 'display';
  return (
    <Column gap="sm" style={styles.hero}>
      {useIsFocused() && <StatusBar style="light" />}
      <Row gap="md" style={styles.brand}>
        <Logo />
        <Text variant="title" color="onHero">
          Ascentile
        </Text>
      </Row>
      <Text role="heading" aria-level={1} variant={headlineVariant} color="onHero">
        {'Your target score,\n'}
        <Text variant={headlineVariant} color="accent">
          in the time you have.
        </Text>
      </Text>
      <Text color="heroMuted">GMAT® exam prep that plans each day around your weakest topics.</Text>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  hero: {
    margin: -SPACE.lg,
    marginBottom: -CARD_OVERLAP,
    padding: SPACE.xxl,
    paddingBottom: CARD_OVERLAP + SPACE.md,
    backgroundColor: colors.hero,
  },
  brand: { marginVertical: SPACE.lg },
}));
