import { View } from 'react-native';
import { createStyles } from '../../styles/theme.js';
import { RADIUS, SPACE } from '../../styles/tokens.js';
import { ProgressBar } from '../ui/index.js';

const MARKER_WIDTH = 4;

/** A ProgressBar with a marker at `targetShare`. */
export function TargetBar({ targetShare, ...barProps }) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <ProgressBar {...barProps} />
      <View style={[styles.marker, { left: `${100 * targetShare}%` }]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { paddingVertical: SPACE.xs },
  marker: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: MARKER_WIDTH,
    marginLeft: -MARKER_WIDTH / 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
}));
