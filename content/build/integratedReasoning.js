// Compiles the Integrated Reasoning modules, which are laid out as ir/<format>/<name>.js.
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { mean } from '@ascentile/rules/collections';
import { buildGraphics } from './graphics.js';
import { REASONING_FORMATS } from './reasoningFormats.js';
import { assertOnlyPair, compilePart } from './reasoningKeys.js';
import { compileEach, CONTENT_DIRECTORY, listFiles, parseSource } from './sources.js';

const MAX_FIRST_OPTION_BIAS = 0.1;

/** Returns the items of one module's `source`. `formatName` is the name of its directory. */
export function compileReasoningSource(source, formatName, name) {
  const format = REASONING_FORMATS[formatName];
  if (!format) throw new Error(`directory "${formatName}" is not a format`);
  const parsed = parseSource(format.schema, source);
  const exhibits = format.listExhibits(parsed);
  const sourceId = `ir.${name}`;
  const getItemId = ({ id }) => (id ? `${sourceId}.${id}` : sourceId);

  return compileEach(parsed.questions ?? [parsed], getItemId, (question) => {
    const parts = question.parts.map((part) =>
      compilePart({ options: question.options, ...part }, format.getData?.(parsed)),
    );
    if (question.holds) assertOnlyPair(question.holds, parts);
    const reasons = question.parts.map(({ answer, reason }, index) =>
      parts.length === 1
        ? reason
        : `**Part ${index + 1}: ${answer.replace(/\.$/, '')}.** ${reason}`,
    );
    const explanation = [question.solution, ...reasons].join('\n\n');
    const exhibitTexts = exhibits.flatMap(({ text }) => text ?? []);
    return {
      id: getItemId(question),
      type: format.type,
      setId: parsed.questions ? sourceId : null,
      difficulty: question.difficulty,
      exhibits,
      stem: question.stem,
      parts,
      explanation,
      graphics: buildGraphics([...exhibitTexts, question.stem, explanation]),
    };
  });
}

/** Always choosing "Yes", or always "No", must not beat chance. */
export function findReasoningGiveaways(items) {
  const statements = items
    .flatMap(({ parts }) => parts)
    .filter(({ options }) => options.length === 2);
  const firstOptionShare = mean(statements.map(({ correctIndex }) => Number(correctIndex === 0)));
  return Math.abs(firstOptionShare - 0.5) > MAX_FIRST_OPTION_BIAS
    ? [`ir: the first option is the key of ${Math.round(100 * firstOptionShare)}% of statements`]
    : [];
}

/** Returns `{ items, faults }`. Each fault names its file, id and cause. */
export async function compileIntegratedReasoning() {
  const items = [];
  const faults = [];
  for (const filePath of listFiles(path.join(CONTENT_DIRECTORY, 'ir'))) {
    try {
      const { default: source } = await import(pathToFileURL(filePath));
      const formatName = path.basename(path.dirname(filePath));
      for (const item of compileReasoningSource(
        source,
        formatName,
        path.basename(filePath, '.js'),
      )) {
        if (items.some(({ id }) => id === item.id)) throw new Error(`${item.id}: id is used twice`);
        items.push(item);
      }
    } catch (error) {
      faults.push(`${filePath}: ${error.message}`);
    }
  }
  return { items, faults: [...faults, ...findReasoningGiveaways(items)] };
}
