import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { showToast } from '../../services/showToast';
import { useAccount } from '../session/sessionContexts';
import type { DraftKind, DraftsById } from './DraftStore';

/** Receives the current draft and returns the next; undefined means no draft. */
type DraftUpdater<Value> = (current: Value | undefined) => Value | undefined;

export function useDraft<Value>(kind: DraftKind<Value>, id: string): Value | undefined {
  return useStore(useAccount().drafts.getStore(kind), (drafts) => drafts[id]);
}

export function useDrafts<Value>(kind: DraftKind<Value>): DraftsById<Value> {
  return useStore(useAccount().drafts.getStore(kind));
}

/** The returned function changes the draft synchronously, and resolves once it is stored. */
export function useUpdateDraft<Value>(
  kind: DraftKind<Value>,
): (id: string, updater: DraftUpdater<Value>) => Promise<void> {
  const { t } = useTranslation();
  const { drafts } = useAccount();

  return useCallback(
    (id, updater) =>
      drafts
        .saveDraft(kind, id, updater(drafts.getStore(kind).getState()[id]))
        .catch(() => showToast({ kind: 'error', message: t('common.draftNotSaved') })),
    [drafts, kind, t],
  );
}
