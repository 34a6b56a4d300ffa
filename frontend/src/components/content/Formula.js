import { convertTexToText } from '@ascentile/rules/markup';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

// TeX glyphs look small beside Inter at the same size.
const SIZE_FACTOR = 1.15;

// The height of the fraction bar above the baseline, in thousandths of an em.
const MATH_AXIS = 250;

/** Draws `tex` from `graphics`, padded so that centring it on a line aligns it with the text. */
export function Formula({ tex, graphics, fontSize, color }) {
  const {
    viewBox: [left, top, width, height],
    body,
  } = graphics.formulas[tex];
  const halfHeight = Math.max(-MATH_AXIS - top, top + height + MATH_AXIS);
  const definitions = Object.entries(graphics.glyphs)
    .filter(([id]) => body.includes(`"#${id}"`))
    .map(([id, path]) => `<path id="${id}" d="${path}"/>`);
  const viewBox = [left, -MATH_AXIS - halfHeight, width, 2 * halfHeight].join(' ');
  const xml = `<svg viewBox="${viewBox}"><defs>${definitions.join('')}</defs>${body}</svg>`;
  const scale = (fontSize * SIZE_FACTOR) / 1000;
  return (
    <View
      role="img"
      aria-label={convertTexToText(tex)}
      style={{ width: width * scale, height: 2 * halfHeight * scale, maxWidth: '100%' }}
    >
      <SvgXml xml={xml} width="100%" height="100%" color={color} />
    </View>
  );
}
