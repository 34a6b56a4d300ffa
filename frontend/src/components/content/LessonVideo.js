import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createStyles } from '../../styles/theme.js';
import { RADIUS } from '../../styles/tokens.js';
import { formatSeconds } from '../../utils/format.js';
import { SegmentedControl } from '../forms/SegmentedControl.js';
import { LoadingState } from '../ui/index.js';

const RATE_OPTIONS = [0.75, 1, 1.25, 1.5, 2].map((value) => ({ value, label: `${value}×` }));

// Leaves room for the title above the video and the speed control below it.
const MAX_WINDOW_HEIGHT_SHARE = 0.56;

/** Other props go to `VideoPlayer`. */
export function LessonVideo({
  step: { width, height, seconds },
  uri,
  VideoPlayer,
  ...playerProps
}) {
  const styles = useStyles();
  const [rate, setRate] = useState(1);
  const aspectRatio = width / height;
  const maxWidth = useWindowDimensions().height * MAX_WINDOW_HEIGHT_SHARE * aspectRatio;
  return (
    <>
      <View
        role="group"
        aria-label={`Video without sound, ${formatSeconds(seconds)}`}
        style={[styles.frame, { aspectRatio, maxWidth }]}
      >
        {uri ? (
          <VideoPlayer uri={uri} rate={rate} onRateChange={setRate} {...playerProps} />
        ) : (
          <LoadingState />
        )}
      </View>
      <SegmentedControl
        label="Playback speed"
        options={RATE_OPTIONS}
        value={rate}
        onChange={setRate}
      />
    </>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    width: '100%',
    alignSelf: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: RADIUS.card,
    backgroundColor: colors.page,
  },
}));
