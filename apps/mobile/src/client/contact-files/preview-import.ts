import {
  CONTACT_FILE_REFUSALS,
  parseContactFileIncrementally,
  planImport,
  scaleTaskProgress,
  toIsoDateTime,
  type ContactFileError,
  type ImportPlan,
} from '@wellmet/core';
import type { AccountContext } from '../account/account-context';
import type { PickedFile } from '../services/file-picker';
import { runInSlices, type ProgressOptions } from './run-in-slices';

const PARSE_PROGRESS = 0.6;

export interface ImportPreview {
  plan: ImportPlan;
  /** Skipped rows and cards first, then dropped values. */
  errors: ContactFileError[];
  skippedCount: number;
  ignoredFields: string[];
}

/** Reads `file` and matches it against the account. Saves nothing. `refusal` is user text. */
export async function previewImport(
  account: AccountContext,
  { bytes }: PickedFile,
  options: ProgressOptions = {},
): Promise<ImportPreview | { refusal: string }> {
  if (bytes === null) return { refusal: CONTACT_FILE_REFUSALS.tooLarge };
  const { clock, random } = account.services;

  const parseTask = scaleTaskProgress(parseContactFileIncrementally(bytes), 0, PARSE_PROGRESS);
  const { contacts, errors, ignoredFields } = await runInSlices(clock, parseTask, options);
  if (errors[0]?.scope === 'file') return { refusal: errors[0].message };

  const planTask = planImport(contacts, account.records.connections.getAll(), {
    now: toIsoDateTime(clock.getNowMs()),
    createId: () => random.createUuid(),
  });
  const plan = await runInSlices(clock, scaleTaskProgress(planTask, PARSE_PROGRESS, 1), options);

  const skipErrors = errors.filter(({ scope }) => scope === 'contact');
  const valueErrors = errors.filter(({ scope }) => scope === 'value');
  return {
    plan,
    errors: [...skipErrors, ...valueErrors, ...plan.errors],
    skippedCount: skipErrors.length,
    ignoredFields,
  };
}
