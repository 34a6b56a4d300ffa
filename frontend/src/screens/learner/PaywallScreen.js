import { DENIAL_MESSAGES } from '@ascentile/rules/access';
import { EmptyState } from '../../components/ui/index.js';
import { StackScreen } from '../common/StackScreen.js';

export function PaywallScreen({ route, navigation }) {
  return (
    <StackScreen title="Subscription" closable>
      <EmptyState
        icon="lock-closed-outline"
        tone="notice"
        title="Subscription needed"
        message={DENIAL_MESSAGES[route.params.reason]}
        actionLabel="Go back"
        onAction={navigation.goBack}
      />
    </StackScreen>
  );
}
