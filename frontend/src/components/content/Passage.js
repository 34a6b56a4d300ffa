import { useState } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../styles/theme.js';
import { RADIUS, SIZE, SPACE } from '../../styles/tokens.js';
import { Icon, Text, Touchable } from '../ui/index.js';
import { RichText } from './RichText.js';

/** Folds away, so that a later question about a passage is not a long scroll below it. */
export function Passage({ passage, initiallyOpen }) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(initiallyOpen);
  return (
    <View style={styles.passage}>
      <Touchable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={styles.toggle}>
        <Icon name="reader-outline" color="verbal" />
        <Text variant="small" weight="semibold" color="verbal" style={styles.label}>
          {isOpen ? 'Hide the passage' : 'Show the passage'}
        </Text>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="verbal" />
      </Touchable>
      {isOpen && (
        <View style={styles.text}>
          <RichText text={passage.text} graphics={passage.graphics} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  passage: { paddingHorizontal: SPACE.md, borderRadius: RADIUS.card, backgroundColor: colors.page },
  toggle: { minHeight: SIZE.touch, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  label: { flex: 1 },
  text: { paddingBottom: SPACE.md },
}));
