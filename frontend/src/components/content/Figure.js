import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { useColors } from '../../styles/theme.js';
import { FONTS } from '../../styles/tokens.js';

export function Figure({ figure: { svg, width, height }, alt }) {
  return (
    <View
      accessible
      role="img"
      aria-label={alt}
      style={[styles.figure, { width, aspectRatio: width / height }]}
    >
      <SvgXml
        xml={svg}
        width="100%"
        height="100%"
        color={useColors().text}
        fontFamily={FONTS.regular}
      />
    </View>
  );
}

const styles = StyleSheet.create({ figure: { alignSelf: 'center', maxWidth: '100%' } });
