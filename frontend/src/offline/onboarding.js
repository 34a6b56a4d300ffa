import { DIAGNOSTIC_LENGTH } from '@ascentile/rules/diagnostic';
import { countDiagnosticAttempts } from './attempts.js';
import { readCatalog } from './content.js';
import { readDocument, writeDocument } from './documents.js';

const STAGE_KEY = 'onboardingStage';

/** Returns 'restoring' until this phone has the history, then 'diagnostic' and finally 'done'. */
export const readOnboardingStage = async (sql) =>
  (await readDocument(sql, STAGE_KEY)) ?? 'restoring';

export const writeOnboardingStage = (sql, stage) => writeDocument(sql, STAGE_KEY, stage);

/** Returns the stage that a freshly pulled history implies. */
export async function inferOnboardingStage(sql) {
  if (!(await readCatalog(sql))) return 'restoring';
  const hasTasks = (await sql.get('SELECT id FROM tasks LIMIT 1')) !== null;
  const hasDiagnostic = (await countDiagnosticAttempts(sql)) >= DIAGNOSTIC_LENGTH;
  return hasTasks || hasDiagnostic ? 'done' : 'diagnostic';
}
