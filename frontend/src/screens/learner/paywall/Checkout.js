import { Button, Column, ErrorNotice, Notice, Text } from '../../../components/ui/index.js';
import { useIsOnline } from '../../../hooks/useAccount.js';

const OUTCOME_MESSAGES = {
  pending:
    'Your purchase is being confirmed. Access opens as soon as it is, with nothing more to pay.',
  missing:
    'The store has no active subscription for this account. If you subscribed with another e-mail address, sign in with that one.',
};

const StatusNotice = (props) => <Notice role="status" aria-live="polite" {...props} />;

function CheckoutNotice({ error, outcome, isPriceMissing }) {
  const isOnline = useIsOnline();
  if (error) return <ErrorNotice error={error} />;
  if (outcome in OUTCOME_MESSAGES) return <StatusNotice message={OUTCOME_MESSAGES[outcome]} />;
  if (!isOnline) {
    return (
      <StatusNotice
        icon="cloud-offline-outline"
        title="Needs a connection"
        message="You can subscribe once you are back online."
      />
    );
  }
  return isPriceMissing && <StatusNotice message="We could not get the price from the store." />;
}

function Offer({ query, isBusy, onSubscribe }) {
  if (query.data === undefined) {
    return (
      <Button
        label={query.isError ? 'Try again' : 'Getting the price'}
        variant="outline"
        busy={query.isFetching}
        onPress={query.refetch}
      />
    );
  }

  return (
    <>
      <Column>
        <Text align="center">
          <Text variant="heading">{query.data.price}</Text> every {query.data.period}
        </Text>
        <Text variant="caption" color="muted" align="center">
          Renews automatically. Cancel at any time.
        </Text>
      </Column>
      <Button label="Subscribe" busy={isBusy} onPress={onSubscribe} />
    </>
  );
}

/** The paywall's footer. Takes the result of usePaywall. */
export function Checkout({ subscription, offerQuery, activate, outcome, isPaymentDue }) {
  if (!subscription.isAvailable) {
    return (
      <Notice
        title="Subscribing is not available yet"
        message="Your progress is saved, and you can still read all your records."
      />
    );
  }

  return (
    <>
      <CheckoutNotice
        error={activate.error}
        outcome={outcome}
        isPriceMissing={offerQuery.isLoadingError && !isPaymentDue}
      />
      {isPaymentDue ? (
        <Button
          label="Update payment"
          busy={activate.isBusy}
          onPress={() => activate.run(subscription.manage)}
        />
      ) : (
        <Offer
          query={offerQuery}
          isBusy={activate.isBusy}
          onSubscribe={() => activate.run(subscription.purchase)}
        />
      )}
    </>
  );
}
