import { isLive } from '@ascentile/rules/examClock';
import { Notice } from '../../../components/ui/index.js';
import { useUnsentEssay } from '../../../hooks/useTests.js';
import { DraftCard } from '../essays/EssayCard.js';

/** Says where the unsent essay text of `test` is, if there is any. Links to it once the test ends. */
export function UnsentEssayNotice({ test }) {
  const { data: draft } = useUnsentEssay(test.id);
  if (!draft) return null;
  return (
    <>
      <Notice
        role="status"
        aria-live="polite"
        icon="cloud-offline-outline"
        title="Some writing was not sent"
        message="It does not count in this test. Your whole essay is safe on this phone, as a draft under Essays."
      />
      {!isLive(test) && <DraftCard draft={draft} />}
    </>
  );
}
