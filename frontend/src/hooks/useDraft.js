import { useQuery } from '@tanstack/react-query';
import { useId, useRef, useState } from 'react';
import { readDraft, writeDraft } from '../offline/drafts.js';
import { coalesceRuns } from '../stores/background.js';
import { useAccount } from './useAccount.js';

/**
 * Holds a value that is stored on the phone as it changes, in the shape that QueryView takes.
 * `save(null)` deletes it. `kind` and `id` must not change while the component is mounted.
 */
export function useDraft(kind, id, emptyValue) {
  const { database } = useAccount();
  const [editedValue, setEditedValue] = useState(null);
  const [saveError, setSaveError] = useState(null);
  const latestValue = useRef(null);

  // The key is unique to this mount, because a cached copy would hold older text.
  const stored = useQuery({
    queryKey: ['draft', useId()],
    queryFn: async () => (await database.read((sql) => readDraft(sql, kind, id))) ?? emptyValue,
    gcTime: 0,
  });

  // Keystrokes that arrive during a write share the next one.
  const [writeLatest] = useState(() =>
    coalesceRuns(() => database.write((sql) => writeDraft(sql, kind, id, latestValue.current))),
  );

  function save(value) {
    latestValue.current = value;
    setEditedValue(value ?? emptyValue);
    writeLatest().then(() => setSaveError(null), setSaveError);
  }

  const data = editedValue ?? stored.data;
  return { data, error: stored.error, refetch: stored.refetch, save, saveError };
}
