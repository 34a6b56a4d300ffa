// Converts text to path data, because the SVG decoder that iOS uses for images can drop <text>.
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import opentype from 'opentype.js';

const { resolve } = createRequire(import.meta.url);

function loadFont(variant) {
  const filePath = resolve(`@expo-google-fonts/inter/${variant}/Inter_${variant}.ttf`);
  return opentype.parse(readFileSync(filePath));
}

const REGULAR_FONT = loadFont('400Regular');
const BOLD_FONT = loadFont('700Bold');

/** `y` is the baseline. `anchorOffset` is the share of the text's width that lies left of `x`. */
export function outlineText({ text, bold, fontSize, x, y, anchorOffset }) {
  const font = bold ? BOLD_FONT : REGULAR_FONT;
  const missing = [...text].find((character) => font.charToGlyphIndex(character) === 0);
  if (missing) throw new Error(`label "${text}": the font has no glyph for "${missing}"`);
  const left = x - anchorOffset * font.getAdvanceWidth(text, fontSize);
  return font.getPath(text, left, y, fontSize).toPathData({ decimalPlaces: 2, flipY: false });
}
