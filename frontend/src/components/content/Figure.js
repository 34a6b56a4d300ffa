import { StyleSheet, View } from 'react-native';
import { parse, SvgAst } from 'react-native-svg';
import { useColors } from '../../styles/theme.js';
import { FONTS } from '../../styles/tokens.js';

// The library's parser leaves entities as written, so a label would read "x &lt; 3".
function decodeEntities(node) {
  if (typeof node !== 'string') return { ...node, children: node.children.map(decodeEntities) };
  return node.replaceAll('&lt;', '<').replaceAll('&gt;', '>').replaceAll('&amp;', '&');
}

export function Figure({ figure: { svg, width, height }, alt }) {
  const svgProps = { width: '100%', height: '100%', color: useColors().text, style: styles.labels };
  return (
    <View
      accessible
      role="img"
      aria-label={alt}
      style={[styles.figure, { width, aspectRatio: width / height }]}
    >
      <SvgAst ast={parse(svg, decodeEntities)} override={svgProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { alignSelf: 'center', maxWidth: '100%' },
  // On a phone, Svg passes a font in its style on to its text, but not a `fontFamily` prop.
  labels: { fontFamily: FONTS.regular },
});
