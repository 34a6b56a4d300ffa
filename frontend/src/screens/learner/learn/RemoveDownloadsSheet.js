import { ConfirmSheet } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useAction } from '../../../hooks/useAction.js';

export function RemoveDownloadsSheet({ topics, onClose }) {
  const { downloads } = useAccount();
  const remove = useAction(async () => {
    await downloads.remove(topics.map(({ id }) => id));
    onClose();
  });
  const isSingle = topics.length === 1;
  return (
    <ConfirmSheet
      title={isSingle ? 'Remove this download?' : `Remove ${topics.length} downloads?`}
      message={`You will need a connection to study ${isSingle ? topics[0].name : 'these topics'} in full. Your progress is kept.`}
      confirmLabel="Remove"
      cancelLabel="Keep"
      destructive
      action={remove}
      onClose={onClose}
    />
  );
}
