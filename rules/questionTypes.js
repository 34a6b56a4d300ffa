export const CHOICE_LETTERS = ['A', 'B', 'C', 'D', 'E'];

export const SECTION_NAMES = { quant: 'Quant', verbal: 'Verbal' };

/**
 * `examSeconds` is the exam's pace for one question. `studyMinutes` is what the plan allows for
 * one, which includes reading the explanation.
 */
export const QUESTION_TYPES = {
  PS: { section: 'quant', name: 'Problem Solving', examSeconds: 120, studyMinutes: 2.5 },
  DS: { section: 'quant', name: 'Data Sufficiency', examSeconds: 120, studyMinutes: 2.5 },
  RC: { section: 'verbal', name: 'Reading Comprehension', examSeconds: 120, studyMinutes: 2.5 },
  CR: { section: 'verbal', name: 'Critical Reasoning', examSeconds: 120, studyMinutes: 2.5 },
  SC: { section: 'verbal', name: 'Sentence Correction', examSeconds: 85, studyMinutes: 2 },
};
