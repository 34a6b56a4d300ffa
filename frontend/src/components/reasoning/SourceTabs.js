import { useState } from 'react';
import { createStyles } from '../../styles/theme.js';
import { RADIUS, SPACE } from '../../styles/tokens.js';
import { RichText } from '../content/RichText.js';
import { SegmentedControl } from '../forms/SegmentedControl.js';
import { Column } from '../ui/index.js';

export function SourceTabs({ sources, graphics }) {
  const styles = useStyles();
  const [openIndex, setOpenIndex] = useState(0);
  const { title, text } = sources[openIndex];
  return (
    <Column style={styles.frame}>
      <SegmentedControl
        label="Sources"
        options={sources.map((source, index) => ({ value: index, label: source.title }))}
        value={openIndex}
        onChange={setOpenIndex}
      />
      <Column role="tabpanel" aria-label={title} style={styles.source}>
        <RichText text={text} graphics={graphics} variant="body" />
      </Column>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { borderRadius: RADIUS.card, backgroundColor: colors.page },
  source: { padding: SPACE.md },
}));
