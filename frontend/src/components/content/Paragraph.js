import { convertTexToText } from '@ascentile/rules/markup';
import { typesetSpans } from '@ascentile/rules/typography';
import { StyleSheet, Text as NativeText, View } from 'react-native';
import { useColors, useFontScale } from '../../styles/theme.js';
import { FONTS, TYPE } from '../../styles/tokens.js';
import { Text } from '../ui/index.js';
import { Formula } from './Formula.js';

const SPACE_WIDTH_EM = 0.28;
const MATHS_CHARACTER_WIDTH_EM = 0.58;

// The text of an answer choice on a phone that is 320 points wide.
const DEFAULT_MIN_WIDTH = 190;

/** Returns the leaves of `spans`, each with the styles of the spans around it. */
function flattenSpans(spans, style = []) {
  return spans.flatMap((span) =>
    span.spans ? flattenSpans(span.spans, [...style, styles[span.type]]) : { ...span, style },
  );
}

function typesetLeaves(leaves, maxExpressionLength) {
  // A formula counts as one operand.
  const texts = typesetSpans(
    leaves.map(({ text }) => text ?? 'x'),
    maxExpressionLength,
  );
  return leaves.map((leaf, index) => (leaf.tex ? leaf : { ...leaf, text: texts[index] }));
}

/** Groups `leaves` into runs without spaces, so that punctuation stays with its formula. */
function groupWords(leaves) {
  const words = [[]];
  for (const leaf of leaves) {
    const pieces = leaf.tex ? [leaf] : leaf.text.split(' ').map((text) => ({ ...leaf, text }));
    pieces.forEach((piece, index) => {
      if (index > 0) words.push([]);
      if (piece.text !== '') words.at(-1).push(piece);
    });
  }
  return words.filter((word) => word.length > 0);
}

// A phone's Text clips an inline view that is taller than its line, so a paragraph with a formula
// is laid out as wrapping words instead.
function FormulaParagraph({ leaves, graphics, fontSize, color = 'text', ...textProps }) {
  const colors = useColors();
  const label = leaves.map(({ text, tex }) => text ?? convertTexToText(tex)).join('');
  return (
    <View
      accessible
      role="group"
      aria-label={label}
      style={[styles.words, { columnGap: fontSize * SPACE_WIDTH_EM }]}
    >
      {groupWords(leaves).map((word, wordIndex) => (
        <View key={wordIndex} style={styles.words}>
          {word.map(({ text, tex, style }, index) =>
            tex ? (
              <Formula
                key={index}
                tex={tex}
                graphics={graphics}
                fontSize={fontSize}
                color={colors[color]}
              />
            ) : (
              <Text key={index} color={color} {...textProps} style={[textProps.style, style]}>
                {text}
              </Text>
            ),
          )}
        </View>
      ))}
    </View>
  );
}

/**
 * Renders the `spans` of a parsed block. `minWidth` is the least width that it can be given, which
 * limits how much maths is kept on one line. Other props go to Text.
 */
export function Paragraph({ spans, graphics, minWidth = DEFAULT_MIN_WIDTH, ...textProps }) {
  const fontScale = useFontScale();
  const fontSize = TYPE[textProps.variant].fontSize * fontScale;
  // A pack from an outside editor may hold TeX that was never typeset.
  const drawableLeaves = flattenSpans(spans).map((leaf) =>
    leaf.tex && !graphics?.formulas[leaf.tex] ? { text: convertTexToText(leaf.tex) } : leaf,
  );
  const leaves = typesetLeaves(drawableLeaves, minWidth / (fontSize * MATHS_CHARACTER_WIDTH_EM));
  if (leaves.some(({ tex }) => tex)) {
    return (
      <FormulaParagraph leaves={leaves} graphics={graphics} fontSize={fontSize} {...textProps} />
    );
  }
  return (
    <Text {...textProps}>
      {leaves.map(({ text, style }, index) => (
        <NativeText key={index} style={style}>
          {text}
        </NativeText>
      ))}
    </Text>
  );
}

const styles = StyleSheet.create({
  strong: { fontFamily: FONTS.bold },
  em: { fontFamily: FONTS.italic },
  underline: { textDecorationLine: 'underline' },
  words: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', maxWidth: '100%' },
});
