import { mean, sortBy, sumBy } from './collections.js';
import { sigmoid } from './mastery.js';

export const MIN_SCORE = 200;
export const MAX_SCORE = 800;
export const MIN_PROJECTION_ATTEMPTS = 40;

const RANKED_TOPIC_COUNT = 3;

export const roundScore = (score) => Math.round(score / 10) * 10;

/** Maps a share from 0 to 1 onto the total score's scale, unrounded. */
export const convertShareToScore = (share) => MIN_SCORE + (MAX_SCORE - MIN_SCORE) * share;

/** `masteries` has a row for every topic, attempted or not. Returns null on too little data. */
export function projectScore(masteries) {
  if (sumBy(masteries, ({ attempts }) => attempts) < MIN_PROJECTION_ATTEMPTS) return null;
  return roundScore(convertShareToScore(mean(masteries.map(({ theta }) => sigmoid(theta)))));
}

/** Returns up to three `weakest` and three `strongest` attempted topics, which never overlap. */
export function rankMasteries(masteries) {
  const ranked = sortBy(
    masteries.filter(({ attempts }) => attempts > 0),
    ({ theta }) => theta,
  );
  const weakCount = Math.min(RANKED_TOPIC_COUNT, Math.ceil(ranked.length / 2));
  return {
    weakest: ranked.slice(0, weakCount),
    strongest: ranked.slice(weakCount).reverse().slice(0, RANKED_TOPIC_COUNT),
  };
}
