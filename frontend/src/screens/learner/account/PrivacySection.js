import { useState } from 'react';
import { ListCard } from '../../../components/lists/ListCard.js';
import { ListRow } from '../../../components/lists/ListRow.js';
import { ConfirmSheet, ErrorNotice, Notice, SectionTitle } from '../../../components/ui/index.js';
import { Spinner } from '../../../components/ui/Spinner.js';
import { useIdentity } from '../../../hooks/useAccount.js';
import { useAction } from '../../../hooks/useAction.js';
import { useDataExport } from '../../../hooks/useDataExport.js';
import { useSession } from '../../../hooks/useSession.js';

function DeletionSheet({ onClose }) {
  const { subscriptionStatus, pastDueSince } = useIdentity().profile;
  const deletion = useAction(useSession().deleteAccount);
  const isRenewing = subscriptionStatus === 'active' || pastDueSince !== null;

  return (
    <ConfirmSheet
      title="Delete your account?"
      message="This erases your answers, tests, essays, messages and downloads, and cancels your sessions. It cannot be undone, and signing up again does not start a new trial."
      confirmLabel="Delete for good"
      cancelLabel="Keep my account"
      destructive
      action={deletion}
      onClose={onClose}
    >
      {isRenewing && (
        <Notice
          title="Cancel your subscription first"
          message="The app store keeps charging until you cancel it there."
        />
      )}
    </ConfirmSheet>
  );
}

export function PrivacySection() {
  const dataExport = useDataExport();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <SectionTitle title="Your data" />
      <ErrorNotice error={dataExport.error} />
      <ListCard>
        <ListRow
          icon="share-outline"
          title="Export my data"
          subtitle="Everything in one file"
          trailing={dataExport.isBusy ? <Spinner /> : undefined}
          onPress={dataExport.run}
        />
        <ListRow
          icon="trash-outline"
          tone="wrong"
          title="Delete account"
          subtitle="Erase it all for good"
          onPress={() => setIsConfirming(true)}
        />
      </ListCard>
      {isConfirming && <DeletionSheet onClose={() => setIsConfirming(false)} />}
    </>
  );
}
