import { StyleSheet } from 'react-native';
import { TextField } from '../../../components/forms/TextField.js';
import { SIZE } from '../../../styles/tokens.js';
import { ScorePicker } from './ScorePicker.js';

export function GradeForm({ form: { values, errors, setValue } }) {
  return (
    <>
      <ScorePicker
        value={values.score}
        error={errors.score}
        onChange={(score) => setValue('score', score)}
      />
      <TextField
        label="Feedback"
        placeholder="What worked, and what held the score back?"
        hint="Saved on this phone as you type."
        multiline
        value={values.feedback}
        error={errors.feedback}
        onChangeText={(text) => setValue('feedback', text)}
        inputStyle={styles.field}
      />
      <TextField
        label="Tips"
        hint="Put each tip on its own line."
        multiline
        value={values.tips}
        error={errors.tips}
        onChangeText={(text) => setValue('tips', text)}
        inputStyle={styles.field}
      />
    </>
  );
}

// A field of fixed height scrolls by itself, which keeps the caret above the keyboard.
const styles = StyleSheet.create({ field: { height: 2.5 * SIZE.button } });
