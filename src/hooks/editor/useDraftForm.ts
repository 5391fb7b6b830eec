import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useMemo, useState } from 'react';
import { type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import {
  draftEdited,
  draftRebased,
  draftRemoved,
  selectDraft,
  selectHasDraft,
} from '@/store/drafts';
import { useAppSelector, useAppStore } from '@/store/hooks';

export interface DraftFormOptions<Values extends FieldValues> {
  /** From `getDraftKey`. */
  draftKey: string;
  schema: z.ZodType<Values, Values>;
  /** The stored record as form values, or the defaults of a new one. Must be plain JSON. */
  storedValues: Values;
  /** The stored record's version; absent for a new record. */
  version?: number;
}

export interface DraftState {
  /** The form opened with changes from an earlier visit. */
  isRestored: boolean;
  /** The record changed on the server after the first unsent change. */
  hasConflict: boolean;
  /** Returns the form to the stored record. */
  discard: () => void;
  /** Resolves a conflict: the changed fields are kept, the others come from the newer record. */
  rebase: () => void;
}

interface DraftForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  draft: DraftState;
  /** The version that an update must send. */
  baseVersion: number | undefined;
}

function pickChanges(values: FieldValues, baseline: FieldValues): FieldValues {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(baseline[name]),
    ),
  );
}

/** A form that shows the newest stored record with the unsent changes on top, and persists them. */
export function useDraftForm<Values extends FieldValues>({
  draftKey: key,
  schema,
  storedValues,
  version,
}: DraftFormOptions<Values>): DraftForm<Values> {
  const store = useAppStore();
  const hasDraft = useAppSelector((state) => selectHasDraft(state, key));
  const baseVersion = useAppSelector((state) => selectDraft(state, key)?.version) ?? version;
  const [isRestored, setIsRestored] = useState(hasDraft);
  if (isRestored && !hasDraft) setIsRestored(false);

  // Callers build `storedValues` on each render; its JSON identifies it by content.
  const storedJson = JSON.stringify(storedValues);
  const baseline = useMemo(() => JSON.parse(storedJson) as Values, [storedJson]);
  const values = useMemo(
    () => ({ ...baseline, ...selectDraft(store.getState(), key)?.changes }),
    [baseline, key, store],
  );
  const form = useForm<Values>({ values, resolver: zodResolver(schema) });

  useEffect(() => {
    let previousJson = JSON.stringify(form.getValues());
    return form.subscribe({
      formState: { values: true },
      callback() {
        // A blur also notifies subscribers, and must not recreate the draft of a saved form.
        const currentJson = JSON.stringify(form.getValues());
        if (currentJson === previousJson) return;
        previousJson = currentJson;
        // The store freezes what it receives, so it gets a copy of the form's mutable values.
        const changes = pickChanges(JSON.parse(currentJson), baseline);
        const isChanged = Object.keys(changes).length > 0;
        store.dispatch(isChanged ? draftEdited({ key, changes, version }) : draftRemoved(key));
      },
    });
  }, [baseline, form, key, store, version]);

  return {
    form,
    baseVersion,
    draft: {
      isRestored,
      hasConflict: baseVersion !== version,
      discard() {
        form.reset(baseline);
        store.dispatch(draftRemoved(key));
      },
      rebase: () => void store.dispatch(draftRebased({ key, version })),
    },
  };
}
