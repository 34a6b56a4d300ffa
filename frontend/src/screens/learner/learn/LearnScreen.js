import { SKILLS_TOPIC_ID } from '@ascentile/rules/curriculum';
import { QUESTION_TYPES, SECTION_NAMES } from '@ascentile/rules/questionTypes';
import { useState } from 'react';
import { SegmentedControl } from '../../../components/forms/SegmentedControl.js';
import { QueryView } from '../../../components/ui/index.js';
import { useCurriculum } from '../../../hooks/useCurriculum.js';
import { TabScreen } from '../../common/TabScreen.js';
import { MistakesLink } from './MistakesLink.js';
import { SkillsSection } from './SkillsSection.js';
import { TypeGroup } from './TypeGroup.js';

const SECTION_OPTIONS = [
  ...Object.entries(SECTION_NAMES).map(([value, label]) => ({ value, label })),
  { value: SKILLS_TOPIC_ID, label: 'Exam skills' },
];

function Section({ section, topics }) {
  if (section === SKILLS_TOPIC_ID)
    return <SkillsSection skills={topics.find(({ id }) => id === SKILLS_TOPIC_ID)} />;
  return Object.keys(QUESTION_TYPES)
    .filter((type) => QUESTION_TYPES[type].section === section)
    .map((type) => (
      <TypeGroup key={type} type={type} topics={topics.filter((topic) => topic.type === type)} />
    ));
}

export function LearnScreen() {
  const query = useCurriculum();
  const [section, setSection] = useState('quant');
  return (
    <TabScreen>
      <SegmentedControl
        label="Section"
        options={SECTION_OPTIONS}
        value={section}
        onChange={setSection}
      />
      <MistakesLink />
      <QueryView query={query}>
        {(topics) => <Section section={section} topics={topics} />}
      </QueryView>
    </TabScreen>
  );
}
