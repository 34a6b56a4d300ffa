import { useState } from 'react';
import { ErrorNotice, IconButton, Sheet } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useAction } from '../../../hooks/useAction.js';

/** The icon follows the stored flag, so a failed save never looks saved. */
export function FlagButton({ question: { id, flagged } }) {
  const { practice } = useAccount();
  const toggle = useAction(() => practice.setFlag(id, !flagged));
  const [dismissedError, setDismissedError] = useState(null);
  return (
    <>
      <IconButton
        role="checkbox"
        aria-checked={flagged}
        label="Flag for review"
        icon={flagged ? 'flag' : 'flag-outline'}
        color={flagged ? 'notice' : 'text'}
        onPress={toggle.run}
      />
      {toggle.error && toggle.error !== dismissedError && (
        <Sheet title="The flag did not change" onClose={() => setDismissedError(toggle.error)}>
          <ErrorNotice error={toggle.error} />
        </Sheet>
      )}
    </>
  );
}
