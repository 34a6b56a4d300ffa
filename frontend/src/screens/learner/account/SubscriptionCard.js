import { getEffectiveStatus } from '@ascentile/rules/access';
import { MINUTE_MS } from '@ascentile/rules/time';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button, Card, ErrorNotice, Row, Tag, Text } from '../../../components/ui/index.js';
import { useAccount, useIdentity } from '../../../hooks/useAccount.js';
import { useAction } from '../../../hooks/useAction.js';
import { useNow } from '../../../hooks/useNow.js';
import { SPACE } from '../../../styles/tokens.js';
import { describeSubscription } from './subscriptionText.js';

export function SubscriptionCard() {
  const navigation = useNavigation();
  const { subscription } = useAccount();
  const { profile } = useIdentity();
  const now = useNow(MINUTE_MS);
  const manage = useAction(subscription.manage);

  const status = getEffectiveStatus(profile, now);
  const hasSubscription = !['trialing', 'expired'].includes(status);
  const { title, tag, message } = describeSubscription(profile, now);
  const openPaywall = () =>
    navigation.navigate('Paywall', status === 'expired' ? { reason: 'expired' } : {});

  return (
    <>
      <Card hero>
        <Row justify="space-between" wrap>
          <Text role="heading" aria-level={2} variant="title" color="onHero">
            {title}
          </Text>
          {tag && <Tag tone="accent" label={tag} />}
        </Row>
        <Text color="heroMuted" style={styles.message}>
          {message}
        </Text>
        {!hasSubscription && <Button label="Subscribe" variant="hero" onPress={openPaywall} />}
        {hasSubscription && subscription.isAvailable && (
          <Button
            label={status === 'past_due' ? 'Update payment' : 'Manage subscription'}
            variant={status === 'active' ? 'heroOutline' : 'hero'}
            onPress={manage.run}
            busy={manage.isBusy}
          />
        )}
      </Card>
      <ErrorNotice error={manage.error} />
    </>
  );
}

const styles = StyleSheet.create({ message: { marginBottom: SPACE.xs } });
