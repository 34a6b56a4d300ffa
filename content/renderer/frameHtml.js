// Lays out one frame of a storyboard. frame.css styles it.
import { CHOICE_LETTERS } from '@ascentile/rules/questionTypes';
import { escapeXml, renderImage } from '../build/diagrams.js';
import { renderMarkup } from './markupHtml.js';

const VERDICT_SYMBOLS = { right: '✓', wrong: '✗' };

function renderChoices({ choices, answer }, { judgedLetters }) {
  const getVerdict = (letter) => {
    if (!judgedLetters.includes(letter)) return 'pending';
    return letter === answer ? 'right' : 'wrong';
  };
  const rows = choices.map((choice, index) => {
    const letter = CHOICE_LETTERS[index];
    const verdict = getVerdict(letter);
    const badge = `<span class="badge">${VERDICT_SYMBOLS[verdict] ?? letter}</span>`;
    const emphasis = letter === judgedLetters.at(-1) ? 'current' : '';
    return `<div class="choice ${verdict} ${emphasis}">${badge}${renderMarkup(choice)}</div>`;
  });
  return rows.join('');
}

function renderWorking({ lines, answerText }) {
  const rows = lines.map((line) => `<div class="line">${renderMarkup(line)}</div>`);
  if (answerText) rows.push(`<div class="answer"><h2>Answer</h2>${renderMarkup(answerText)}</div>`);
  return rows.join('');
}

/** The caption sits above the working, where a player's seek bar does not cover it. */
export function renderFrame(storyboard, frameIndex) {
  const { title, section, problem, frames } = storyboard;
  const frame = frames[frameIndex];
  const figure = frame.figure ? `<figure>${renderImage(frame.figure).svg}</figure>` : '';
  const working = frame.showsChoices ? renderChoices(storyboard, frame) : renderWorking(frame);
  const progressPercent = (100 * (frameIndex + 1)) / frames.length;
  return `
    <main class="${section}" data-region="frame">
      <h1 data-region="title">${escapeXml(title)}</h1>
      <div class="progress"><div style="width: ${progressPercent}%"></div></div>
      <div class="problem" data-region="problem">${figure}${renderMarkup(problem, frame.highlight)}</div>
      <div class="caption" data-region="caption">${renderMarkup(frame.caption)}</div>
      <div class="working" data-region="working">${working}</div>
    </main>`;
}
