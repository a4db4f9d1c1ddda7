import { MAX_CONTACT_FILE_BYTES } from '@wellmet/core';
import { useState } from 'react';
import { previewImport, type ImportPreview } from '../../../../client/contact-files/preview-import';
import { saveImport } from '../../../../client/contact-files/save-import';
import { getErrorMessage, useAsyncAction } from '../../../hooks/use-async-action';
import { useAccount } from '../../../providers/contexts';
import { useUnmountSignal } from './use-unmount-signal';

export interface ImportFailure {
  title: string;
  message: string;
}

type ImportState =
  | { step: 'start'; failure?: ImportFailure }
  | { step: 'reading' | 'saving'; fileName: string; fraction: number }
  | { step: 'preview'; fileName: string; preview: ImportPreview; failure?: ImportFailure }
  | { step: 'done'; newCount: number; updatedCount: number };

const UNREADABLE_FILE: ImportFailure = {
  title: 'That file couldn’t be opened',
  message: 'If it is in cloud storage, download it to your phone and try again.',
};
const SAVE_ERROR_MESSAGES = {
  storageFailed: 'Free up some space on your phone and try again. No one will be added twice.',
};

export function useContactImport() {
  const account = useAccount();
  const getUnmountSignal = useUnmountSignal();
  const [state, setState] = useState<ImportState>({ step: 'start' });

  function startProgress(step: 'reading' | 'saving', fileName: string) {
    const onProgress = (fraction: number) => setState({ step, fileName, fraction });
    onProgress(0);
    return { onProgress, signal: getUnmountSignal() };
  }

  const chooseFile = useAsyncAction(async () => {
    try {
      const file = await account.services.filePicker.pickFile(MAX_CONTACT_FILE_BYTES);
      if (!file) return;
      const preview = await previewImport(account, file, startProgress('reading', file.name));
      if ('refusal' in preview) {
        const failure = { title: `Can’t import ${file.name}`, message: preview.refusal };
        setState({ step: 'start', failure });
      } else {
        setState({ step: 'preview', fileName: file.name, preview });
      }
    } catch {
      setState({ step: 'start', failure: UNREADABLE_FILE });
    }
  });

  const confirmImport = useAsyncAction(async () => {
    if (state.step !== 'preview') return;
    const { plan } = state.preview;
    try {
      await saveImport(account, plan, startProgress('saving', state.fileName));
      setState({
        step: 'done',
        newCount: plan.newConnections.length,
        updatedCount: plan.additionsById.size,
      });
    } catch (error) {
      const message = getErrorMessage(error, SAVE_ERROR_MESSAGES);
      setState({ ...state, failure: { title: 'The import didn’t finish', message } });
    }
  });

  return { state, chooseFile, confirmImport };
}
