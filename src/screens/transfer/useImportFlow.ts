import { delay } from 'es-toolkit';
import { useState } from 'react';
import type { Backup } from '../../domain/export/backup';
import type {
  ImportOptions,
  ImportRefusal,
  ProgressListener,
} from '../../domain/import/importedHistory';
import type { ImportReview } from '../../domain/import/importReview';
import { useAppDispatch } from '../../hooks/storeHooks';
import { useSaveAction } from '../../hooks/useSaveAction';
import type { ImportReceipt } from '../../storage/transfer/importRepository';
import {
  pickLogFile,
  restoreBackup,
  reviewLogFile,
  saveImport,
  type LogFile,
  type ReviewResult,
} from '../../store/transfer/importThunks';

/** The share of the progress ring that is full when each phase starts. */
const PHASE_STARTS = { reading: 0.05, saving: 0.7 };

type ImportStep =
  | { status: 'start' }
  | ImportRefusal
  | (ReviewResult & { file: LogFile; options: ImportOptions })
  | { status: 'imported'; review: ImportReview; receipt: ImportReceipt }
  | { status: 'restored'; restoredCount: number };

export interface ImportProgress {
  phase: keyof typeof PHASE_STARTS;
  /** From 0 to 1, over both phases. */
  fraction: number;
}

interface ImportFlow {
  step: ImportStep;
  /** Shown in place of `step`, which a failure returns to. */
  progress: ImportProgress | null;
  errorMessage: string | null;
  chooseFile(): void;
  reviewAgain(file: LogFile, options: ImportOptions): void;
  editReview(review: ImportReview): void;
  confirmImport(review: ImportReview): void;
  confirmRestore(backup: Backup): void;
  resetFlow(): void;
}

export function useImportFlow(): ImportFlow {
  const dispatch = useAppDispatch();
  const { runSave, errorMessage, clearError } = useSaveAction('inline');
  const [step, setStep] = useState<ImportStep>({ status: 'start' });
  const [progress, setProgress] = useState<ImportProgress | null>(null);

  async function showProgress(
    phase: ImportProgress['phase'],
    fraction = PHASE_STARTS[phase],
  ): Promise<void> {
    setProgress({ phase, fraction });
    // Lets React draw before the next synchronous work.
    await delay(0);
  }

  const showReadProgress: ProgressListener = fraction =>
    showProgress('reading', Math.max(PHASE_STARTS.reading, fraction * PHASE_STARTS.saving));

  function advanceStep(getNextStep: () => Promise<ImportStep>): void {
    void runSave(async () => {
      try {
        setStep(await getNextStep());
      } finally {
        setProgress(null);
      }
    });
  }

  async function reviewFile(file: LogFile, options: ImportOptions): Promise<ImportStep> {
    await showReadProgress(0);
    return {
      ...(await dispatch(reviewLogFile(file.text, options, showReadProgress))),
      file,
      options,
    };
  }

  return {
    step,
    progress,
    errorMessage,
    chooseFile: () =>
      advanceStep(async () => {
        const result = await dispatch(pickLogFile(showReadProgress));
        return result?.status === 'picked' ? reviewFile(result, {}) : (result ?? step);
      }),
    reviewAgain: (file, options) => advanceStep(() => reviewFile(file, options)),
    editReview: review => setStep(current => ({ ...current, review })),
    confirmImport: review =>
      advanceStep(async () => {
        await showProgress('saving');
        return { status: 'imported', review, receipt: await dispatch(saveImport(review)) };
      }),
    confirmRestore: backup =>
      advanceStep(async () => {
        await showProgress('saving');
        return { status: 'restored', restoredCount: await dispatch(restoreBackup(backup)) };
      }),
    resetFlow() {
      clearError();
      setStep({ status: 'start' });
    },
  };
}
