import { useState } from 'react';
import { CRITERIA, SCORE_BANDS } from '../../utils/rubric.js';
import { Button, Column, IconCircle, Row, Sheet, Text } from '../ui/index.js';

function Section({ title, children }) {
  return (
    <Column gap="sm">
      <Text role="heading" aria-level={3} weight="bold">
        {title}
      </Text>
      {children}
    </Column>
  );
}

function Entry({ name, description }) {
  return (
    <Text variant="small" color="muted">
      <Text variant="small" weight="semibold">
        {name}.
      </Text>{' '}
      {description}
    </Text>
  );
}

function ScoreBand({ band }) {
  return (
    <Row accessible gap="md">
      <IconCircle size={32}>
        <Text variant="small" weight="bold" color="brand" maxFontSizeMultiplier={1.2}>
          {SCORE_BANDS.indexOf(band)}
        </Text>
      </IconCircle>
      <Column fill>
        <Entry {...band} />
      </Column>
    </Row>
  );
}

function GraderNote({ note }) {
  return (
    <Row align="flex-start">
      <Text variant="small" color="brand" aria-hidden>
        •
      </Text>
      <Column fill>
        <Text variant="small">{note}</Text>
      </Column>
    </Row>
  );
}

/** Opens the rubric, after a prompt's `graderNotes` if a tutor is looking. */
export function RubricButton({ graderNotes = [] }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Rubric" variant="quiet" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title="How essays are scored" onClose={() => setIsOpen(false)}>
          {graderNotes.length > 0 && (
            <Section title="Flaws in this argument">
              {graderNotes.map((note) => (
                <GraderNote key={note} note={note} />
              ))}
            </Section>
          )}
          <Section title="One score for five things">
            {CRITERIA.map((criterion) => (
              <Entry key={criterion.name} {...criterion} />
            ))}
          </Section>
          <Section title="The scale">
            {[...SCORE_BANDS].reverse().map((band) => (
              <ScoreBand key={band.name} band={band} />
            ))}
          </Section>
        </Sheet>
      )}
    </>
  );
}
