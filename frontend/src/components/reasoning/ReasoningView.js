import { QuestionView } from '../content/QuestionView.js';
import { RichText } from '../content/RichText.js';
import { Column } from '../ui/index.js';
import { ExhibitChart } from './ExhibitChart.js';
import { SortableTable } from './SortableTable.js';
import { SourceTabs } from './SourceTabs.js';
import { StatementList } from './StatementList.js';
import { TwoPartGrid } from './TwoPartGrid.js';

function Exhibit({ exhibit, graphics }) {
  if (exhibit.kind === 'table') return <SortableTable {...exhibit} />;
  if (exhibit.kind === 'chart') return <ExhibitChart chart={exhibit} />;
  return <RichText text={exhibit.text} graphics={graphics} />;
}

function Parts({ question: { type, stem, parts, graphics }, responses, isMarked, onChoose }) {
  if (parts.length === 1) {
    const [{ options, correctIndex }] = parts;
    return (
      <QuestionView
        question={{ stem, graphics, choices: options, correctIndex }}
        chosenIndex={responses[0]}
        isMarked={isMarked}
        onChoose={onChoose && ((optionIndex) => onChoose(0, optionIndex))}
      />
    );
  }
  const PartList = type === 'TPA' ? TwoPartGrid : StatementList;
  return (
    <>
      <RichText text={stem} graphics={graphics} />
      <PartList parts={parts} responses={responses} isMarked={isMarked} onChoose={onChoose} />
    </>
  );
}

/** An Integrated Reasoning item. Without `onChoose(partIndex, optionIndex)` it is read-only. */
export function ReasoningView(props) {
  const { type, exhibits, graphics } = props.question;
  return (
    <Column gap="lg">
      {type === 'MSR' ? (
        <SourceTabs sources={exhibits} graphics={graphics} />
      ) : (
        exhibits.map((exhibit, index) => (
          <Exhibit key={index} exhibit={exhibit} graphics={graphics} />
        ))
      )}
      <Parts {...props} />
    </Column>
  );
}
