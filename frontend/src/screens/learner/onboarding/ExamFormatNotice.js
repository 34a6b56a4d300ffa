import { Notice } from '../../../components/ui/index.js';

export function ExamFormatNotice() {
  return (
    <Notice
      title="This course follows the classic exam"
      message="Scores here run from 200 to 800. The current exam is scored from 205 to 805 and has no essay, Sentence Correction or geometry."
    />
  );
}
