import { createStyles } from '../../styles/theme.js';
import { SPACE } from '../../styles/tokens.js';
import { formatCount } from '../../utils/format.js';
import { Icon, Row, Text } from '../ui/index.js';

export function OfflineBanner({ unsentAnswerCount }) {
  const styles = useStyles();
  const detail =
    unsentAnswerCount > 0
      ? `${formatCount(unsentAnswerCount, 'answer')} saved`
      : 'showing what is saved';
  return (
    <Row accessible role="status" aria-live="polite" justify="center" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={16} color="notice" />
      <Text
        variant="caption"
        weight="semibold"
        color="notice"
        style={styles.text}
      >{`Offline · ${detail} on this phone`}</Text>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  banner: { padding: SPACE.sm, backgroundColor: colors.noticeTint },
  text: { flexShrink: 1 },
}));
