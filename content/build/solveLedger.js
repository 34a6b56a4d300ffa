// The record of blind solves: one file under content/solves/ for each topic and one for Integrated
// Reasoning, keyed by question id.
// An entry is "<fingerprint> <first verdict> <latest verdict>"; a verdict is agreed or disputed.
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { groupBy } from '@ascentile/rules/collections';
import { CONTENT_DIRECTORY, hashText } from './sources.js';

const getLedgerPath = (name) => path.join(CONTENT_DIRECTORY, 'solves', `${name}.json`);

export function readLedger(name) {
  const ledgerPath = getLedgerPath(name);
  const entries = existsSync(ledgerPath) ? JSON.parse(readFileSync(ledgerPath, 'utf8')) : {};
  return new Map(
    Object.entries(entries).map(([id, entry]) => {
      const [fingerprint, firstVerdict, verdict] = entry.split(' ');
      return [id, { fingerprint, firstVerdict, verdict }];
    }),
  );
}

export function writeLedger(name, ledger) {
  const entries = [...ledger]
    .map(([id, entry]) => [id, `${entry.fingerprint} ${entry.firstVerdict} ${entry.verdict}`])
    .sort();
  mkdirSync(path.dirname(getLedgerPath(name)), { recursive: true });
  writeFileSync(getLedgerPath(name), `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`);
}

/** Changes whenever the solver's view or the key changes, so an edited item is solved again. */
function getFingerprint({ stem, choices, correctIndex }, passage) {
  return hashText(JSON.stringify([passage?.text, stem, choices, correctIndex])).toString(36);
}

/** Returns what must be solved blind: every Verbal item and one variant of each family. */
export function listSolveItems({ questions, passages }) {
  return [...groupBy(questions, ({ familyId }) => familyId)].map(([familyId, variants]) => {
    const question = variants[hashText(`solve ${familyId}`) % variants.length];
    const passage = passages.find(({ id }) => id === question.passageId);
    return { question, passage, fingerprint: getFingerprint(question, passage) };
  });
}

/** Every Integrated Reasoning item must be solved blind. Its `parts` hold the key. */
export function listReasoningSolveItems(items) {
  return items.map((question) => {
    const { exhibits, stem, parts } = question;
    return {
      question,
      fingerprint: hashText(JSON.stringify([exhibits, stem, parts])).toString(36),
    };
  });
}

/** Returns 'agreed', 'disputed' or 'unsolved'. */
export function getSolveStatus(ledger, { question, fingerprint }) {
  const entry = ledger.get(question.id);
  return entry?.fingerprint === fingerprint ? entry.verdict : 'unsolved';
}
