import { useEffect, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createStyles } from '../../styles/theme.js';
import { RADIUS } from '../../styles/tokens.js';
import { formatSeconds } from '../../utils/format.js';
import { SegmentedControl } from '../forms/SegmentedControl.js';
import { Column, IconButton, LoadingState, Row } from '../ui/index.js';

const RATE_OPTIONS = [0.75, 1, 1.5, 2].map((value) => ({ value, label: `${value}×` }));

// Leaves room for the title above the video and the controls below it.
const MAX_WINDOW_HEIGHT_SHARE = 0.54;

/** Playback pauses when `isCovered` becomes true. */
export function LessonVideo({
  step: { width, height, seconds },
  uri,
  VideoPlayer,
  isCovered,
  onError,
}) {
  const styles = useStyles();
  const playerRef = useRef(null);
  const [isPlaying, setIsPlaying] = useState(false);
  const [rate, setRate] = useState(1);
  const aspectRatio = width / height;
  const maxWidth = useWindowDimensions().height * MAX_WINDOW_HEIGHT_SHARE * aspectRatio;

  useEffect(() => {
    if (isCovered) playerRef.current?.pause();
  }, [isCovered]);

  return (
    <>
      <View
        role="group"
        aria-label={`Video without sound, ${formatSeconds(seconds)}`}
        style={[styles.frame, { aspectRatio, maxWidth }]}
      >
        {uri ? (
          <VideoPlayer
            ref={playerRef}
            uri={uri}
            rate={rate}
            onRateChange={setRate}
            onPlayingChange={setIsPlaying}
            onError={onError}
          />
        ) : (
          <LoadingState />
        )}
      </View>
      <Row>
        {/* The platform's controls hide during playback, and a learner pauses often. */}
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          label={isPlaying ? 'Pause' : 'Play'}
          size={20}
          color="onBrand"
          disabled={!uri}
          onPress={() => (isPlaying ? playerRef.current.pause() : playerRef.current.play())}
          style={styles.playButton}
        />
        <Column fill>
          <SegmentedControl
            label="Playback speed"
            options={RATE_OPTIONS}
            value={rate}
            onChange={setRate}
          />
        </Column>
      </Row>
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
  playButton: { borderRadius: RADIUS.pill, backgroundColor: colors.brand },
}));
