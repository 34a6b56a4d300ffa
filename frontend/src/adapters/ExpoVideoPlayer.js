import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

const FULLSCREEN_OPTIONS = { enable: true };

// Lesson videos are silent, so they must not interrupt the learner's music.
function configurePlayer(player) {
  player.audioMixingMode = 'mixWithOthers';
}

/** @type {import('../ports/media.js').VideoPlayer} */
export function ExpoVideoPlayer({ uri, rate, onRateChange, isCovered, onError }) {
  const player = useVideoPlayer(uri, configurePlayer);
  useEventListener(player, 'playbackRateChange', ({ playbackRate }) => onRateChange(playbackRate));
  useEventListener(player, 'statusChange', ({ status }) => status === 'error' && onError?.());

  // On iOS any assignment to playbackRate starts playback, so an unchanged rate is not assigned.
  useEffect(() => {
    if (player.playbackRate !== rate) player.playbackRate = rate;
  }, [player, rate]);

  useEffect(() => {
    if (isCovered) player.pause();
  }, [player, isCovered]);

  return (
    <VideoView
      player={player}
      nativeControls
      playsInline
      fullscreenOptions={FULLSCREEN_OPTIONS}
      allowsVideoFrameAnalysis={false}
      // Android's default surface ignores rounded corners and screen transitions.
      surfaceType="textureView"
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({ video: { width: '100%', height: '100%' } });
