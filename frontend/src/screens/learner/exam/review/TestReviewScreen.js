import { getSection, QUESTION_SECTIONS } from '@ascentile/rules/examFormat';
import { useState } from 'react';
import { SegmentedControl } from '../../../../components/forms/SegmentedControl.js';
import { EmptyState, QueryView } from '../../../../components/ui/index.js';
import { useTestReview } from '../../../../hooks/useTests.js';
import { StackScreen } from '../../../common/StackScreen.js';
import { SectionReview } from './SectionReview.js';

function Review({ test, items }) {
  const [sectionId, setSectionId] = useState(items[0].sectionId);
  const listSectionItems = (id) => items.filter((item) => item.sectionId === id);
  const options = QUESTION_SECTIONS.filter(({ id }) => listSectionItems(id).length > 0).map(
    ({ id, name }) => ({ value: id, label: name }),
  );
  return (
    <>
      <SegmentedControl
        label="Section"
        options={options}
        value={sectionId}
        onChange={setSectionId}
        fitLabels
      />
      <SectionReview
        key={sectionId}
        testId={test.id}
        section={getSection(sectionId)}
        items={listSectionItems(sectionId)}
      />
    </>
  );
}

export function TestReviewScreen({ route, navigation }) {
  const emptyState = (
    <EmptyState
      icon="documents-outline"
      title="Nothing to review"
      message="This test ended before its first question."
      actionLabel="Back to the result"
      onAction={navigation.goBack}
    />
  );
  return (
    <StackScreen title="Review">
      <QueryView query={useTestReview(route.params.testId)}>
        {(review) => (review.items.length > 0 ? <Review {...review} /> : emptyState)}
      </QueryView>
    </StackScreen>
  );
}
