import { EXAM_SECTIONS, getSection } from '@ascentile/rules/examFormat';
import { getPaceSeconds } from '@ascentile/rules/examReview';
import { ListCard } from '../../../../components/lists/ListCard.js';
import { ListRow } from '../../../../components/lists/ListRow.js';
import { Card, Row, Tag, Text } from '../../../../components/ui/index.js';
import { useAccount } from '../../../../hooks/useAccount.js';
import { useAction } from '../../../../hooks/useAction.js';
import { useSecondsLeft } from '../../../../hooks/useSecondsLeft.js';
import { formatSeconds } from '../../../../utils/format.js';
import { ActionButton } from '../../../common/ActionButton.js';
import { describeSectionSize, SECTION_LOOKS } from '../testText.js';
import { UnsentEssayNotice } from '../UnsentEssayNotice.js';
import { TestFrame } from './TestFrame.js';

const ADAPTIVE_DIRECTION = {
  icon: 'trending-up-outline',
  title: 'It adapts to you',
  subtitle: 'Right answers bring harder questions, so expect to miss some.',
};

const DIRECTIONS = {
  ir: [
    {
      icon: 'checkmark-done-outline',
      title: 'Every part must be right',
      subtitle: 'Most questions have two or three parts, with no partial credit.',
    },
    {
      icon: 'calculator-outline',
      title: 'You have a calculator',
      subtitle: 'It is beside Confirm, in this section only.',
    },
  ],
  quant: [
    ADAPTIVE_DIRECTION,
    { icon: 'pencil-outline', title: 'No calculator', subtitle: 'Keep pen and paper to hand.' },
  ],
  verbal: [
    ADAPTIVE_DIRECTION,
    {
      icon: 'reader-outline',
      title: 'Passages come in sets',
      subtitle: 'Each has three or four questions, and you can reopen it for any of them.',
    },
  ],
};

function StartCountdown({ startsAt }) {
  return <Tag tone="accent" label={`Starts in ${formatSeconds(useSecondsLeft(startsAt))}`} />;
}

export function SectionDirections({ test }) {
  const { liveTest } = useAccount().exams;
  const section = getSection(test.sectionId);
  const { tone } = SECTION_LOOKS[section.id];
  const begin = useAction(() => liveTest.beginSection(section.id));
  const footer = <ActionButton label="Start now" icon="play" action={begin} />;
  return (
    <TestFrame
      test={test}
      title={`Section ${EXAM_SECTIONS.indexOf(section) + 1} of ${EXAM_SECTIONS.length}`}
      hasClock={false}
      footer={footer}
    >
      <Card hero>
        <Row justify="space-between" wrap>
          <Text variant="small" color="heroMuted">
            {describeSectionSize(section)}
          </Text>
          <StartCountdown startsAt={test.sectionStartsAt} />
        </Row>
        <Text role="heading" aria-level={2} variant="title" color="onHero">
          {section.name}
        </Text>
      </Card>
      {section.id === 'ir' && <UnsentEssayNotice test={test} />}
      <ListCard>
        {DIRECTIONS[section.id].map((direction) => (
          <ListRow key={direction.title} tone={tone} {...direction} />
        ))}
        <ListRow
          icon="speedometer-outline"
          tone={tone}
          title={`About ${formatSeconds(getPaceSeconds(section))} a question`}
          subtitle="If time runs short, guess. A blank never scores more than a wrong answer."
        />
      </ListCard>
    </TestFrame>
  );
}
