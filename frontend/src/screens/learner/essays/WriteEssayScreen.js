import { EssayEditor } from '../../../components/forms/EssayEditor.js';
import { ErrorNotice, QueryView } from '../../../components/ui/index.js';
import { useDraft } from '../../../hooks/useDraft.js';
import { useEssayForm } from '../../../hooks/useEssayForm.js';
import { StackScreen } from '../../common/StackScreen.js';
import { EssayActions } from './EssayActions.js';
import { EssayTimer } from './EssayTimer.js';

function EssayForm({ draft }) {
  const form = useEssayForm(draft);
  return (
    <StackScreen
      title={form.prompt.title}
      closable
      plain
      scroll={false}
      headerRight={<EssayTimer stopwatch={form.stopwatch} />}
      footer={
        <>
          <ErrorNotice error={draft.saveError ?? form.submit.error} />
          <EssayActions form={form} />
        </>
      }
    >
      <EssayEditor
        prompt={form.prompt}
        body={form.body}
        onChangeBody={form.setBody}
        error={form.inputError}
        readOnly={form.submit.isBusy}
      />
    </StackScreen>
  );
}

/** Edits the learner's draft for `prompt`, or starts one. */
export function WriteEssayScreen({ route }) {
  const { prompt } = route.params;
  const draft = useDraft('essay', prompt.id, { prompt, body: '', elapsedMs: 0 });
  if (draft.data) return <EssayForm draft={draft} />;
  return (
    <StackScreen title={prompt.title} closable plain>
      <QueryView query={draft} />
    </StackScreen>
  );
}
