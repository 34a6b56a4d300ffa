import { StyleSheet } from 'react-native';
import { Button, Card, Column, Row, Tag, Text } from '../../../components/ui/index.js';
import { useIdentity } from '../../../hooks/useAccount.js';
import { usePaywall } from '../../../hooks/usePaywall.js';
import { LegalLinks } from '../../common/LegalLinks.js';
import { StackScreen } from '../../common/StackScreen.js';
import { ExamFormatNotice } from '../onboarding/ExamFormatNotice.js';
import { Benefits } from './Benefits.js';
import { Checkout } from './Checkout.js';
import { explainPaywall } from './paywallText.js';

function PaywallHero({ tag, title, message }) {
  return (
    <Card hero>
      <Row justify="space-between" style={styles.heading}>
        <Text role="heading" aria-level={2} variant="title" color="onHero">
          {title}
        </Text>
        <Tag tone="accent" label={tag} />
      </Row>
      <Text color="heroMuted">{message}</Text>
    </Card>
  );
}

/** `reason` is a result of findAccessDenial, or absent when the learner came here to subscribe. */
export function PaywallScreen({ route }) {
  const { profile } = useIdentity();
  const paywall = usePaywall();
  const { subscription, activate } = paywall;

  return (
    <StackScreen
      title="Subscription"
      closable
      footer={<Checkout {...paywall} isPaymentDue={profile.pastDueSince !== null} />}
    >
      <PaywallHero {...explainPaywall(route.params?.reason, profile)} />
      <Benefits />
      <ExamFormatNotice />
      <Column>
        {subscription.isAvailable && (
          <Button
            label="Restore a purchase"
            variant="quiet"
            disabled={activate.isBusy}
            onPress={() => activate.run(subscription.restore)}
          />
        )}
        <LegalLinks />
      </Column>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  // A tag that does not fit beside the title goes above it.
  heading: { flexWrap: 'wrap-reverse' },
});
