import { FieldError } from '../../../components/forms/FieldError.js';
import { TextField } from '../../../components/forms/TextField.js';
import { Column, ErrorNotice, IconButton, Notice, Row } from '../../../components/ui/index.js';
import { useComposer } from '../../../hooks/useComposer.js';
import { createStyles } from '../../../styles/theme.js';
import { RADIUS, SIZE } from '../../../styles/tokens.js';

export function Composer({ thread, autoFocus }) {
  const styles = useStyles();
  const { text, setText, send, canSend, lengthError } = useComposer(thread);
  const isUnavailable = Boolean(thread.isUnavailable);
  return (
    <>
      {isUnavailable && (
        <Notice
          role="alert"
          message="Another tutor has taken this conversation, or it was deleted."
        />
      )}
      <ErrorNotice error={send.error} />
      <FieldError message={lengthError} />
      <Row align="flex-end">
        <Column fill>
          <TextField
            label="Message"
            hideLabel
            multiline
            autoFocus={autoFocus}
            value={text}
            onChangeText={setText}
            inputStyle={styles.input}
          />
        </Column>
        <IconButton
          icon="arrow-up"
          label="Send"
          color="onBrand"
          disabled={!canSend || isUnavailable}
          onPress={send.run}
          style={styles.send}
        />
      </Row>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  // The field grows with its text up to this height, and then scrolls.
  input: { minHeight: SIZE.button, maxHeight: 2.5 * SIZE.button },
  send: {
    width: SIZE.button,
    height: SIZE.button,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.brand,
  },
}));
