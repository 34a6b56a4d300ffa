import { Chip } from '@ascentile/frontend/src/components/forms/Chip.js';
import {
  Card,
  Column,
  ErrorNotice,
  Row,
  Text,
} from '@ascentile/frontend/src/components/ui/index.js';
import { useAction } from '@ascentile/frontend/src/hooks/useAction.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@ascentile/rules/time';
import { format } from 'date-fns/format';
import { useStore } from 'zustand';
import { controlClient } from '../controlClient.js';
import { devStore } from '../devStore.js';

const CLOCK_STEPS = {
  '+5 min': 5 * MINUTE_MS,
  '+1 hour': HOUR_MS,
  '+1 day': DAY_MS,
  '+7 days': 7 * DAY_MS,
};

function Mailbox({ messages }) {
  return (
    <Card>
      <Text weight="bold">Mailbox</Text>
      {messages.length === 0 && (
        <Text variant="small" color="muted">
          Sign-in codes appear here.
        </Text>
      )}
      {messages.map(({ to, subject, code }, index) => (
        <Column key={index}>
          <Text selectable variant={code && index === 0 ? 'title' : 'small'}>
            {code ?? subject}
          </Text>
          <Text variant="caption" color="muted">
            to {to}
          </Text>
        </Column>
      ))}
    </Card>
  );
}

export function DevControls({ session, state: { messages, logins, clockOffsetMs }, onSignedIn }) {
  const isOffline = useStore(devStore, (state) => state.isOffline);
  const moveClock = useAction((durationMs) => controlClient.post('/clock', { durationMs }));
  const signIn = useAction(async (email) => {
    if (session.store.getState().account) await session.signOut();
    await session.acceptGrant(await controlClient.post('/sign-in', { email }));
    onSignedIn();
  });

  return (
    <>
      <ErrorNotice error={signIn.error ?? moveClock.error} />
      <Mailbox messages={messages} />
      <Card>
        <Text weight="bold">Test logins</Text>
        <Row wrap>
          {logins.map(({ email, description }) => (
            <Chip key={email} label={description} onPress={() => signIn.run(email)} />
          ))}
        </Row>
      </Card>
      <Card>
        <Row justify="space-between">
          <Text weight="bold">Connection</Text>
          <Chip
            role="checkbox"
            label={isOffline ? 'Offline' : 'Go offline'}
            selected={isOffline}
            onPress={() => devStore.setState({ isOffline: !isOffline })}
          />
        </Row>
      </Card>
      <Card>
        <Text weight="bold">Clock: {format(Date.now() + clockOffsetMs, 'EEE d MMM, HH:mm')}</Text>
        <Row wrap>
          {Object.entries({ ...CLOCK_STEPS, 'Real time': -clockOffsetMs }).map(
            ([label, durationMs]) => (
              <Chip key={label} label={label} onPress={() => moveClock.run(durationMs)} />
            ),
          )}
        </Row>
      </Card>
    </>
  );
}
