// One-time sign-in codes.
import { randomInt } from 'node:crypto';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '@ascentile/rules/accounts';
import { MINUTE_MS } from '@ascentile/rules/time';
import { literal, Op } from 'sequelize';
import { ApiError } from '../../server/errors.js';
import { computeKeyedHash } from './hashing.js';
import { consumeSendLimits } from './sendLimits.js';

const MAX_TRY_COUNT = 5;

const hashCode = (context, email, code) => computeKeyedHash(context, 'code', `${email}:${code}`);

function composeMail(email, code) {
  const paragraphs = [
    `Your sign-in code is ${code}`,
    `It works once, for ${CODE_LIFETIME_MINUTES} minutes. If you did not ask for it, you can ignore this e-mail.`,
  ];
  return { to: email, subject: 'Your Ascentile sign-in code', text: paragraphs.join('\n\n') };
}

/** Mails a new code, which replaces any earlier one. Known and unknown addresses are alike here. */
export async function sendCode(context, { email, ip }) {
  await consumeSendLimits(context, { email, ip });
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await context.models.SignInCode.upsert({
    email,
    codeHash: hashCode(context, email, code),
    tryCount: 0,
    expiresAt: context.clock.now() + CODE_LIFETIME_MINUTES * MINUTE_MS,
  });
  try {
    await context.mail.send(composeMail(email, code));
  } catch (error) {
    context.logger.error({ err: error }, 'sign-in mail failed');
    throw new ApiError(
      503,
      'mail_failed',
      'We could not send the e-mail. Check the address and try again.',
    );
  }
}

/** Uses up the code, or throws a 401. Each step is one statement, so parallel tries all count. */
export async function redeemCode(context, { email, code }) {
  const { SignInCode } = context.models;
  const [liveCount] = await SignInCode.update(
    { tryCount: literal('try_count + 1') },
    {
      where: {
        email,
        tryCount: { [Op.lt]: MAX_TRY_COUNT },
        expiresAt: { [Op.gt]: context.clock.now() },
      },
    },
  );
  const where = { email, codeHash: hashCode(context, email, code) };
  if (liveCount === 0 || (await SignInCode.destroy({ where })) === 0) {
    throw new ApiError(
      401,
      'invalid_code',
      'That code is wrong or has expired. Try again, or ask for a new one.',
    );
  }
}

export function deleteExpiredCodes({ models, clock }) {
  return models.SignInCode.destroy({ where: { expiresAt: { [Op.lte]: clock.now() } } });
}
