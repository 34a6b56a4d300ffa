import { countWords, MAX_ESSAY_WORDS, MIN_ESSAY_WORDS } from '@ascentile/rules/essays';
import { useState } from 'react';
import { Keyboard, ScrollView, TextInput, View } from 'react-native';
import { createStyles, useColors } from '../../styles/theme.js';
import { MAX_FONT_SCALE, RADIUS, SIZE, SPACE, TYPE } from '../../styles/tokens.js';
import { formatCount, joinDetails } from '../../utils/format.js';
import { EssayPrompt } from '../content/EssayPrompt.js';
import { CONTENT_STYLE } from '../navigation/Screen.js';
import { Icon, Text, Touchable } from '../ui/index.js';
import { FieldError } from './FieldError.js';

function PromptPanel({ text, isOpen, onToggle }) {
  const styles = useStyles();
  return (
    <View style={[styles.panel, isOpen && styles.openPanel]}>
      <Touchable aria-expanded={isOpen} onPress={onToggle} style={styles.toggle}>
        <Icon name="reader-outline" color="verbal" />
        <Text variant="small" weight="semibold" color="verbal" style={styles.toggleLabel}>
          {isOpen ? 'Hide the argument' : 'Show the argument'}
        </Text>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="verbal" />
      </Touchable>
      {isOpen && (
        <ScrollView tabIndex={0} contentContainerStyle={styles.prompt}>
          <EssayPrompt text={text} />
        </ScrollView>
      )}
    </View>
  );
}

function WordCount({ body }) {
  const wordCount = countWords(body);
  const excessCount = wordCount - MAX_ESSAY_WORDS;
  return (
    <Text variant="small" color={excessCount > 0 ? 'wrong' : 'muted'}>
      {joinDetails(
        formatCount(wordCount, 'word'),
        wordCount < MIN_ESSAY_WORDS && `${MIN_ESSAY_WORDS - wordCount} more needed`,
        excessCount > 0 && `${excessCount} over the limit`,
      )}
    </Text>
  );
}

/**
 * Fills a `plain` Screen that has `scroll={false}`. The field scrolls by itself, which keeps the caret
 * above the keyboard. `prompt` is `{ text }`; an `error` is shown in place of the word count.
 */
export function EssayEditor({ prompt, body, onChangeBody, error, readOnly }) {
  const styles = useStyles();
  const colors = useColors();
  const [isPromptOpen, setIsPromptOpen] = useState(body === '');

  // A small phone has room for the argument or the keyboard, not both.
  function togglePrompt() {
    if (!isPromptOpen) Keyboard.dismiss();
    setIsPromptOpen(!isPromptOpen);
  }

  return (
    <View style={styles.editor}>
      <PromptPanel text={prompt.text} isOpen={isPromptOpen} onToggle={togglePrompt} />
      <TextInput
        aria-label="Your essay"
        placeholder="Write your essay here"
        placeholderTextColor={colors.muted}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        multiline
        readOnly={readOnly}
        value={body}
        onChangeText={onChangeBody}
        onFocus={() => setIsPromptOpen(false)}
        style={styles.input}
      />
      {error ? <FieldError message={error} /> : <WordCount body={body} />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  editor: { ...CONTENT_STYLE, flex: 1, paddingVertical: SPACE.sm, gap: SPACE.sm },
  panel: { borderRadius: RADIUS.card, backgroundColor: colors.page },
  openPanel: { maxHeight: '70%' },
  toggle: {
    minHeight: SIZE.touch,
    paddingHorizontal: SPACE.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
  },
  toggleLabel: { flex: 1 },
  prompt: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.md },
  // The field is the whole page, so the caret is its focus indicator.
  input: {
    ...TYPE.reading,
    flex: 1,
    padding: 0,
    color: colors.text,
    textAlignVertical: 'top',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
