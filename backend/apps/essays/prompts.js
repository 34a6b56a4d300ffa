import { selectRows } from '../../server/database.js';
import { createInputError } from '../../server/errors.js';

// The hash gives each learner a different, repeatable order.
const SELECT_LEAST_USED_PROMPT = `
  SELECT prompts.id, prompts.title, text FROM essay_prompts prompts
  LEFT JOIN essays ON prompt_id = prompts.id AND user_id = $userId::uuid
  WHERE NOT retired GROUP BY prompts.id
  ORDER BY count(essays.id), md5(prompts.id || $userId) LIMIT 1`;

export function listPrompts({ models }) {
  return models.EssayPrompt.findAll({
    attributes: ['id', 'title', 'text'],
    order: ['title', 'id'],
    raw: true,
  });
}

/** Includes retired prompts, because a draft can outlive its prompt. */
export async function getPrompt({ models }, promptId, transaction) {
  const prompt = await models.EssayPrompt.scope('withRetired').findByPk(promptId, {
    raw: true,
    transaction,
  });
  if (!prompt) throw createInputError({ promptId: 'That prompt is not in the course.' });
  return prompt;
}

/** Returns the `{ id, title, text }` that `userId` has answered least, or null with no prompts. */
export async function pickEssayPrompt({ database }, userId, transaction) {
  const [prompt] = await selectRows(database, SELECT_LEAST_USED_PROMPT, { userId }, transaction);
  return prompt ?? null;
}
