import { Image } from 'expo-image';
import { View } from 'react-native';
import { createStyles } from '../../styles/theme.js';
import { LIGHT_COLORS, RADIUS, SPACE } from '../../styles/tokens.js';

const MAX_IMAGE_WIDTH = 440;

export function LessonImage({ step: { mediaId, alt, width, height }, uri, onError }) {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <Image
        accessible
        accessibilityLabel={alt}
        // A signed URL differs on every request, so it cannot be the cache key.
        source={uri && { uri, cacheKey: mediaId }}
        contentFit="contain"
        onError={onError}
        style={[styles.image, { aspectRatio: width / height }]}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  // Images are drawn for a white background, in the dark scheme too.
  frame: {
    alignItems: 'center',
    padding: SPACE.sm,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: RADIUS.card,
    backgroundColor: LIGHT_COLORS.card,
  },
  image: { width: '100%', maxWidth: MAX_IMAGE_WIDTH },
}));
