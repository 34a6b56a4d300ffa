// The words and icons of the practice test screens.
import { sumBy } from '@ascentile/rules/collections';
import { MAX_PAUSE_MINUTES } from '@ascentile/rules/examClock';
import { EXAM_SECTIONS } from '@ascentile/rules/examFormat';
import { format } from 'date-fns/format';
import { formatCount, joinDetails } from '../../../utils/format.js';

const TOTAL_MINUTES = sumBy(EXAM_SECTIONS, ({ minutes }) => minutes);

export const TEST_LENGTH = `${Math.floor(TOTAL_MINUTES / 60)} h ${TOTAL_MINUTES % 60} min`;

export const SECTION_LOOKS = {
  essay: { icon: 'create-outline', tone: 'muted' },
  ir: { icon: 'bar-chart-outline', tone: 'notice' },
  quant: { icon: 'calculator-outline', tone: 'brand' },
  verbal: { icon: 'reader-outline', tone: 'verbal' },
};

export const ABANDON_REASONS = {
  second_pause: 'You left the test after its one pause had been used.',
  pause_too_long: `The test was paused for more than ${MAX_PAUSE_MINUTES} minutes.`,
  quit: 'You chose to end the test early.',
};

export const describeSectionSize = ({ kind, slots, minutes }) =>
  joinDetails(
    kind === 'essay' ? '1 argument' : formatCount(slots.length, 'question'),
    `${minutes} min`,
  );

export const formatTestDate = ({ startedAt }) => format(startedAt, 'd MMMM yyyy');

export const formatRange = (low, high) => (low === high ? `${low}` : `${low}–${high}`);

/** Returns the `label`, `icon` and `tone` of a reviewed item's outcome. */
export function getOutcome({ responses, correct }) {
  if (responses === null) return { label: 'Not answered', icon: 'remove', tone: 'muted' };
  return correct
    ? { label: 'Right', icon: 'checkmark', tone: 'right' }
    : { label: 'Wrong', icon: 'close', tone: 'wrong' };
}
