import assert from 'node:assert/strict';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { stringify } from 'yaml';
import { compileEssayPrompts } from './essayPrompts.js';

const PROMPT = {
  id: 'bus-fares',
  title: 'Bus fares',
  source: 'a memo',
  argument: 'claim '.repeat(50),
  graderNotes: ['One.', 'Two.', 'Three.', 'Four.'],
};

function listFaults(t, prompts) {
  const directory = mkdtempSync(path.join(tmpdir(), 'prompts-'));
  t.after(() => rmSync(directory, { recursive: true }));
  writeFileSync(path.join(directory, 'prompts.yaml'), stringify(prompts));
  return compileEssayPrompts(directory).faults;
}

test('the course has 24 prompts and no faults', () => {
  const { prompts, faults } = compileEssayPrompts();
  assert.deepEqual([prompts.length, faults], [24, []]);
});

test('a prompt without notes for the grader is a fault', (t) => {
  assert.match(listFaults(t, [{ ...PROMPT, graderNotes: [] }])[0], /bus-fares: graderNotes/);
});

test('a repeated id is a fault', (t) => {
  assert.deepEqual(listFaults(t, [PROMPT, PROMPT]), ['essay prompt bus-fares: id is used twice']);
});
