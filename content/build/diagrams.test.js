import assert from 'node:assert/strict';
import { test } from 'node:test';
import { renderImage, renderThemedFigure } from './diagrams.js';
import { diagramSchema } from './diagramSchema.js';

const createDiagram = (...shapes) => diagramSchema.parse({ alt: 'Test', size: [200, 100], shapes });
const createLabel = (text, at) => ({ shape: 'label', text, at });

test('an image has a white background', () => {
  const { svg } = renderImage(createDiagram({ shape: 'dot', at: [50, 50] }));
  assert.match(svg, /<rect width="200" height="100" fill="#ffffff"/);
});

test('a themed figure has no fixed colour', () => {
  const diagram = createDiagram({ shape: 'dot', at: [50, 50], color: 'red', open: true });
  assert.doesNotMatch(renderThemedFigure(diagram).svg, /#/);
});

test('an image draws a label as a path', () => {
  const { svg } = renderImage(createDiagram(createLabel('Rate', [50, 50])));
  assert.deepEqual(svg.match(/<\w+/g), ['<svg', '<rect', '<path']);
});

test('rejects a label with a character that the font lacks', () => {
  assert.throws(() => renderImage(createDiagram(createLabel('山', [50, 50]))), /no glyph for "山"/);
});

test('the label of a themed figure is escaped', () => {
  assert.match(renderThemedFigure(createDiagram(createLabel('x < 3', [50, 50]))).svg, />x &lt; 3</);
});

test('an arc runs counterclockwise from the east', () => {
  const diagram = createDiagram({ shape: 'arc', at: [50, 50], radius: 20, from: 0, to: 90 });
  assert.match(renderImage(diagram).svg, /d="M70 50L.*L50 30"/);
});

test('rejects a clipped label', () => {
  const diagram = createDiagram(createLabel('Clipped', [195, 50]));
  assert.throws(() => renderImage(diagram), /shape 1 \(label\) exceeds/);
});

test('rejects overlapping labels', () => {
  const diagram = createDiagram(createLabel('One', [50, 50]), createLabel('Two', [60, 55]));
  assert.throws(() => renderImage(diagram), /"One" and "Two" overlap/);
});

test('rejects text that does not fit its box', () => {
  const diagram = createDiagram({
    shape: 'box',
    at: [5, 5],
    size: [60, 20],
    text: 'Needs two lines',
  });
  assert.throws(() => renderImage(diagram), /does not fit/);
});
