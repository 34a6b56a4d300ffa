import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  findCodeError,
  normalizeCode,
} from '@ascentile/rules/accounts';
import { SECOND_MS } from '@ascentile/rules/time';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { TextField } from '../../components/forms/TextField.js';
import {
  Button,
  Column,
  ErrorNotice,
  IconCircle,
  Notice,
  Text,
} from '../../components/ui/index.js';
import { useAction } from '../../hooks/useAction.js';
import { useNow } from '../../hooks/useNow.js';
import { useSession } from '../../hooks/useSession.js';
import { SPACE, TYPE } from '../../styles/tokens.js';
import { StackScreen } from '../common/StackScreen.js';

const RESEND_DELAY_SECONDS = 30;

export function CodeScreen({ route }) {
  const { email } = route.params;
  const session = useSession();
  const now = useNow(SECOND_MS);
  const [typedCode, setTypedCode] = useState('');
  const [codeError, setCodeError] = useState(null);
  const [lastSend, setLastSend] = useState({ at: now, isResend: false });
  const secondsToResend = RESEND_DELAY_SECONDS - Math.floor((now - lastSend.at) / SECOND_MS);

  const signIn = useAction(async (text) => {
    const code = normalizeCode(text);
    if (findCodeError(code)) return setCodeError(findCodeError(code));
    try {
      await session.signIn(email, code);
    } catch (error) {
      if (error.code !== 'invalid_code') throw error;
      setCodeError(error.message);
    }
  });

  const resend = useAction(async () => {
    await session.requestCode(email);
    setLastSend({ at: now, isResend: true });
    changeCode('');
  });

  function changeCode(text) {
    setTypedCode(text);
    setCodeError(null);
    if (!findCodeError(normalizeCode(text))) signIn.run(text);
  }

  const footer = (
    <>
      <ErrorNotice error={signIn.error ?? resend.error} />
      <Button label="Sign in" onPress={() => signIn.run(typedCode)} busy={signIn.isBusy} />
    </>
  );

  return (
    <StackScreen title="Check your e-mail" footer={footer}>
      <Column gap="sm" align="center">
        <IconCircle icon="mail-open-outline" size={56} />
        <Text color="muted" align="center" style={styles.intro}>
          We sent a {CODE_LENGTH}-digit code to <Text weight="semibold">{email}</Text>.{'\n'}It
          works for {CODE_LIFETIME_MINUTES} minutes.
        </Text>
      </Column>
      <TextField
        label="Code"
        value={typedCode}
        onChangeText={changeCode}
        error={codeError}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={() => signIn.run(typedCode)}
        inputStyle={styles.code}
      />
      {lastSend.isResend && (
        <Notice
          role="status"
          aria-live="polite"
          tone="right"
          icon="checkmark-circle-outline"
          message="A new code is on its way. The old one no longer works."
        />
      )}
      {secondsToResend > 0 ? (
        <Text color="muted" align="center" style={styles.countdown}>
          Ask for a new code in {secondsToResend}&nbsp;s
        </Text>
      ) : (
        <Button label="Send a new code" variant="quiet" onPress={resend.run} busy={resend.isBusy} />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  intro: { alignSelf: 'stretch' },
  countdown: { paddingVertical: SPACE.md },
  code: {
    fontFamily: TYPE.title.fontFamily,
    fontSize: TYPE.title.fontSize,
    letterSpacing: SPACE.sm,
    textAlign: 'center',
  },
});
