import { EmptyState, SectionTitle } from '../../../components/ui/index.js';
import { DownloadCard } from './DownloadCard.js';
import { LessonList } from './LessonList.js';

export function SkillsSection({ skills }) {
  if (skills.lessons.length === 0) {
    return (
      <EmptyState
        icon="school-outline"
        title="No exam-skills lessons"
        message="This course teaches its methods inside the Quant and Verbal topics."
      />
    );
  }
  return (
    <>
      <SectionTitle title="How to take the exam" />
      <LessonList lessons={skills.lessons} />
      <DownloadCard topic={skills} contents="All lessons" />
    </>
  );
}
