import {
  CONNECTION_TEXT_SCHEMAS,
  rebaseTypedText,
  toIsoDateTime,
  type Connection,
  type ConnectionTextField,
} from '@wellmet/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AccountContext } from '../account/account-context';
import { createSerialQueue } from '../async/serial-queue';
import type { Unsubscribe } from '../services/subscription';
import { applyInteraction } from './record-interaction';
import { getTextDraft, setTextDraft } from './text-drafts';

const DEBOUNCE_MS = 600;
/** Bounds what a crash can lose while the user types without a pause. */
const MAX_SAVE_DELAY_MS = 5_000;
const MERGE_SEPARATORS = { notes: '\n', metPlace: ' / ' };

interface TextAutosaveState {
  text: string;
  /** In `pending` and `failed`, `text` exists only in memory. */
  status: 'unedited' | 'pending' | 'saved' | 'failed';
}

/** The state of one open text field of a connection. Text over the limit is saved as a draft. */
export interface TextAutosave {
  field: ConnectionTextField;
  store: StoreApi<TextAutosaveState>;
  setText(text: string): void;
  /** Abandons the text that exists only in memory. */
  discardText(): void;
  /** Saves without delay. Never rejects: resolves with false when the write fails. */
  flush(): Promise<boolean>;
  /** Follows changes to the record, and flushes whenever the app's state changes. */
  start(): Unsubscribe;
}

export function hasUnsavedText({ status }: TextAutosaveState): boolean {
  return status === 'pending' || status === 'failed';
}

/** Resolves with false when any write fails. */
export async function flushAutosaves(autosaves: readonly TextAutosave[]): Promise<boolean> {
  const results = await Promise.all(autosaves.map((autosave) => autosave.flush()));
  return results.every(Boolean);
}

export function createTextAutosave(
  account: AccountContext,
  connectionId: string,
  field: ConnectionTextField,
): TextAutosave {
  const { clock, appLifecycle } = account.services;
  const { connections } = account.records;
  const draft = getTextDraft(account, connectionId, field);
  /** The stored text that the field's text derives from. */
  let baseText = draft?.baseText ?? connections.get(connectionId)?.[field] ?? '';
  /** Distinguishes this field's own write from a change by sync or a merge. */
  let inFlightText: string | undefined;
  let saveDeadlineMs: number | undefined;
  let cancelTimeout: Unsubscribe | undefined;
  const enqueue = createSerialQueue();
  const store = createStore<TextAutosaveState>(() => ({
    text: draft?.text ?? baseText,
    status: 'unedited',
  }));

  function rebaseOnRecord() {
    const connection = connections.get(connectionId);
    const storedText = connection?.[field] ?? '';
    if (!connection || storedText === baseText) return;
    if (storedText !== inFlightText) {
      const texts = { baseText, storedText, typedText: store.getState().text };
      store.setState({ text: rebaseTypedText(texts, MERGE_SEPARATORS[field]) });
    }
    baseText = storedText;
  }

  function applyText(connection: Connection, text: string): Connection {
    if (field === 'metPlace') return { ...connection, metPlace: text || undefined };
    return applyInteraction({ ...connection, notes: text }, toIsoDateTime(clock.getNowMs()));
  }

  async function writeText() {
    let draftContent: { baseText: string; text: string } | null = null;
    // The text is read inside the write queue, after any change that was queued earlier.
    await connections.update(connectionId, (connection) => {
      rebaseOnRecord();
      const { text } = store.getState();
      if (text.trim() === baseText.trim()) return connection;
      const result = CONNECTION_TEXT_SCHEMAS[field].safeParse(text);
      if (!result.success) {
        draftContent = { baseText, text };
        return connection;
      }
      inFlightText = result.data;
      return applyText(connection, result.data);
    });
    rebaseOnRecord();
    await setTextDraft(account, connectionId, field, draftContent);
  }

  function flush() {
    return enqueue(async () => {
      if (!hasUnsavedText(store.getState())) return true;
      cancelTimeout?.();
      saveDeadlineMs = undefined;
      try {
        await writeText();
        const isEditedSinceWrite = saveDeadlineMs !== undefined;
        store.setState({ status: isEditedSinceWrite ? 'pending' : 'saved' });
        return true;
      } catch {
        store.setState({ status: 'failed' });
        return false;
      } finally {
        inFlightText = undefined;
      }
    });
  }

  return {
    field,
    store,
    flush,
    discardText: () => store.setState({ text: baseText, status: 'unedited' }),
    setText(text) {
      // A failure stays visible until a write succeeds.
      store.setState(({ status }) => ({ text, status: status === 'failed' ? status : 'pending' }));
      saveDeadlineMs ??= clock.getNowMs() + MAX_SAVE_DELAY_MS;
      cancelTimeout?.();
      const delayMs = Math.min(DEBOUNCE_MS, saveDeadlineMs - clock.getNowMs());
      cancelTimeout = clock.scheduleTimeout(flush, delayMs);
    },
    start() {
      rebaseOnRecord();
      const subscriptions = [
        connections.store.subscribe(rebaseOnRecord),
        appLifecycle.onStateChange(flush),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
