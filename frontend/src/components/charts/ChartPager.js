import { createStyles } from '../../styles/theme.js';
import { RADIUS, SPACE } from '../../styles/tokens.js';
import { IconButton, LiveRegion, Row, Text } from '../ui/index.js';

/** Names what a chart shows or has selected, between two arrows. An arrow without a handler is disabled. */
export function ChartPager({ noun, title, subtitle, onPrevious, onNext }) {
  const styles = useStyles();
  return (
    <Row gap="xs" style={styles.pager}>
      <IconButton
        icon="chevron-back"
        size={20}
        label={`Previous ${noun}`}
        disabled={!onPrevious}
        onPress={onPrevious}
      />
      <LiveRegion fill text={[title, subtitle].join('. ')}>
        <Text variant="small" weight="semibold" align="center">
          {title}
        </Text>
        <Text variant="caption" color="muted" align="center">
          {subtitle}
        </Text>
      </LiveRegion>
      <IconButton
        icon="chevron-forward"
        size={20}
        label={`Next ${noun}`}
        disabled={!onNext}
        onPress={onNext}
      />
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  pager: { paddingVertical: SPACE.xs, borderRadius: RADIUS.card, backgroundColor: colors.page },
}));
