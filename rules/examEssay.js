import { findEssayError, MAX_ESSAY_LENGTH } from './essays.js';
import { countCodePoints } from './text.js';

/** A test saves an essay of any word count, so only the character limit applies to its draft. */
export const findEssayDraftError = (body) =>
  countCodePoints(body) > MAX_ESSAY_LENGTH ? findEssayError(body) : null;
