import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';

const FULLSCREEN_OPTIONS = { enable: true };
const END_TOLERANCE_SECONDS = 0.1;

// Lesson videos are silent, so they must not interrupt the learner's music.
function configurePlayer(player) {
  player.audioMixingMode = 'mixWithOthers';
}

// At the end of a video, the phones' players ignore play() until they are rewound.
function startPlayback(player) {
  if (player.currentTime >= player.duration - END_TOLERANCE_SECONDS) player.currentTime = 0;
  player.play();
}

/** @type {import('../ports/media.js').VideoPlayer} */
export function ExpoVideoPlayer({ ref, uri, rate, onRateChange, onPlayingChange, onError }) {
  const player = useVideoPlayer(uri, configurePlayer);
  useImperativeHandle(ref, () => ({
    play: () => startPlayback(player),
    pause: () => player.pause(),
  }));
  useEventListener(player, 'playingChange', ({ isPlaying }) => onPlayingChange(isPlaying));
  useEventListener(player, 'playbackRateChange', ({ playbackRate }) => onRateChange(playbackRate));
  useEventListener(player, 'statusChange', ({ status }) => status === 'error' && onError?.());

  // On iOS any assignment to playbackRate starts playback, so an unchanged rate is not assigned.
  useEffect(() => {
    if (player.playbackRate !== rate) player.playbackRate = rate;
  }, [player, rate]);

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
