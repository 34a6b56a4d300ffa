import { findEmailError, normalizeEmail } from '@ascentile/rules/accounts';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { TextField } from '../../components/forms/TextField.js';
import { ListCard } from '../../components/lists/ListCard.js';
import { ListRow } from '../../components/lists/ListRow.js';
import { Screen } from '../../components/navigation/Screen.js';
import { Button, Column, ErrorNotice, Notice, Text } from '../../components/ui/index.js';
import { useAction } from '../../hooks/useAction.js';
import { useSession } from '../../hooks/useSession.js';
import { useColors } from '../../styles/theme.js';
import { WelcomeHero } from './WelcomeHero.js';

export function WelcomeScreen({ navigation }) {
  const session = useSession();
  const { wasDeleted, wasErasedLocally, wasRevoked } = useStore(session.store);
  const [typedEmail, setTypedEmail] = useState('');
  const [emailError, setEmailError] = useState(null);

  const sendCode = useAction(async () => {
    const email = normalizeEmail(typedEmail);
    const error = findEmailError(email);
    setEmailError(error);
    if (error) return;
    // On Android, a keyboard that stayed open would cover the next screen's footer.
    Keyboard.dismiss();
    await session.requestCode(email);
    navigation.navigate('Code', { email });
  });

  const statusBarBackground = (
    <View style={{ height: useSafeAreaInsets().top, backgroundColor: useColors().hero }} />
  );
  const footer = (
    <>
      <ErrorNotice error={sendCode.error} />
      <TextField
        label="E-mail address"
        hideLabel
        icon="mail-outline"
        value={typedEmail}
        onChangeText={setTypedEmail}
        error={emailError}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={sendCode.run}
      />
      <Button label="Send me a code" onPress={sendCode.run} busy={sendCode.isBusy} />
      <Text variant="small" color="muted" align="center">
        Free for 7 days. No card, no password.
      </Text>
    </>
  );

  return (
    <Screen header={statusBarBackground} footer={footer}>
      <WelcomeHero />
      {wasDeleted && wasErasedLocally && (
        <Notice
          tone="right"
          icon="checkmark-circle-outline"
          message="Your account and its records have been deleted."
        />
      )}
      {wasDeleted && !wasErasedLocally && (
        <Notice
          title="Your account has been deleted"
          message="Some of its data may still be on this phone. Deleting the app removes it."
        />
      )}
      {wasRevoked && (
        <Notice
          title="You were signed out"
          message="Sign in again with the same address. Your work is still on this phone."
        />
      )}
      <ListCard>
        <ListRow
          icon="compass-outline"
          title="A plan for every day"
          subtitle="Sized to your minutes"
        />
        <ListRow
          icon="cloud-offline-outline"
          tone="verbal"
          title="Works without signal"
          subtitle="Every answer is kept"
        />
        <ListRow
          icon="videocam-outline"
          tone="notice"
          title="One-on-one tutors"
          subtitle="First strategy session included"
        />
      </ListCard>
      <Column fill />
      <Text variant="caption" color="muted" align="center">
        GMAT® is a trademark of the Graduate Management Admission Council, which is not affiliated
        with this app.
      </Text>
    </Screen>
  );
}
