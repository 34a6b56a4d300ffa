// The practice test's format as data. The clock, the selection and the screens all read it.
import { QUESTION_TYPES } from './questionTypes.js';

export const REASONING_TYPES = {
  MSR: { name: 'Multi-Source Reasoning' },
  TA: { name: 'Table Analysis' },
  GI: { name: 'Graphics Interpretation' },
  TPA: { name: 'Two-Part Analysis' },
};

/** Marks the gap in a Graphics Interpretation sentence. */
export const BLANK_MARKER = '___';

export const getTypeName = (type) => (QUESTION_TYPES[type] ?? REASONING_TYPES[type]).name;

/** Returns one slot for each of the space-separated `types`. */
const createSlots = (types, fields) => types.split(' ').map((type) => ({ type, ...fields }));

/** Returns the slots of `setSize` consecutive questions on one passage or set of sources. */
const createSetSlots = (type, setSize, fields) =>
  Array.from({ length: setSize }, (_, setIndex) => ({ type, setSize, setIndex, ...fields }));

/**
 * The sections in order. A section has one slot for each question. A slot with a
 * `targetDifficulty` does not adapt to the learner.
 */
export const EXAM_SECTIONS = [
  { id: 'essay', kind: 'essay', name: 'Essay', minutes: 30, scale: [0, 6], slots: [] },
  {
    id: 'ir',
    kind: 'reasoning',
    name: 'Integrated Reasoning',
    minutes: 30,
    scale: [1, 8],
    slots: [
      ...createSlots('GI TPA TA', { targetDifficulty: -0.5 }),
      ...createSetSlots('MSR', 3, { targetDifficulty: 0.4 }),
      ...createSlots('TPA GI TA', { targetDifficulty: 1.4 }),
      ...createSlots('GI TA TPA', { targetDifficulty: 0.4 }),
    ],
  },
  {
    id: 'quant',
    kind: 'adaptive',
    name: 'Quant',
    minutes: 62,
    scale: [6, 51],
    slots: [
      ...createSlots('PS PS DS PS DS DS PS PS DS PS DS PS PS DS PS DS'),
      ...createSlots('PS DS DS PS PS DS PS PS DS PS DS PS PS DS PS'),
    ],
  },
  {
    id: 'verbal',
    kind: 'adaptive',
    name: 'Verbal',
    minutes: 65,
    scale: [6, 51],
    slots: [
      ...createSlots('SC SC CR CR'),
      ...createSetSlots('RC', 3),
      ...createSlots('SC CR SC SC CR'),
      ...createSetSlots('RC', 4),
      ...createSlots('SC CR SC CR SC'),
      ...createSetSlots('RC', 3),
      ...createSlots('CR SC SC CR SC'),
      ...createSetSlots('RC', 3),
      ...createSlots('CR SC CR SC'),
    ],
  },
];

export const QUESTION_SECTIONS = EXAM_SECTIONS.filter(({ kind }) => kind !== 'essay');

export const getSection = (sectionId) => EXAM_SECTIONS.find(({ id }) => id === sectionId);
