import { useState } from 'react';

import { useServices } from '../../services/services-context';
import { BackupError } from '../../transfer/backup-error';
import { exportBackup } from '../../transfer/backup-export';
import { applyRestore, prepareRestore, type RestorePlan } from '../../transfer/backup-restore';
import { exportCsv } from '../../transfer/csv-export';
import type { ExportReport } from '../../transfer/history-export';
import type { ProgressListener } from '../../transfer/progress';
import { formatCount } from '../common/format';
import { useRuntime } from '../common/runtime';

type TransferState =
  | { step: 'working'; title: string; fraction: number }
  | { step: 'confirming'; plan: RestorePlan }
  | { step: 'ended'; title: string; message: string };

const EXPORT_FAILURE = 'The file couldn’t be written. Free some storage and try again.';

const TASKS = {
  csv: { title: 'Exporting CSV', failureTitle: 'Export failed', failureMessage: EXPORT_FAILURE },
  backup: { title: 'Backing up', failureTitle: 'Backup failed', failureMessage: EXPORT_FAILURE },
  check: {
    title: 'Checking the backup',
    failureTitle: 'Can’t restore this file',
    failureMessage: 'The file couldn’t be read. Save it to this phone and try again.',
  },
  restore: {
    title: 'Restoring',
    failureTitle: 'Storage full',
    failureMessage: 'Nothing was changed. Free some storage and try again.',
  },
};

/** The share sheet has confirmed the export, so only omissions need a message. */
function describeExport({ workoutCount, invalidRowCount }: ExportReport): TransferState | null {
  if (invalidRowCount === 0) return null;
  const message = `The file has ${formatCount(workoutCount, 'workout')}. It leaves out ${formatCount(invalidRowCount, 'damaged item')} that the app can’t read.`;
  return { step: 'ended', title: 'Some data was left out', message };
}

export function useTransfer() {
  const { fileSharing, clock } = useServices();
  const { controller, history } = useRuntime();
  const [state, setState] = useState<TransferState | null>(null);

  async function runTask(
    task: keyof typeof TASKS,
    run: (onProgress: ProgressListener) => Promise<TransferState | null>,
  ) {
    const { title, failureTitle, failureMessage } = TASKS[task];
    const onProgress = (fraction: number) => setState({ step: 'working', title, fraction });
    onProgress(0);
    try {
      setState(await run(onProgress));
    } catch (error) {
      setState({
        step: 'ended',
        title: failureTitle,
        message: error instanceof BackupError ? error.userMessage : failureMessage,
      });
    }
  }

  return {
    state,
    onClose: () => setState(null),
    onExportCsv: () =>
      runTask('csv', async (onProgress) =>
        describeExport(await exportCsv({ history, fileSharing, clock, onProgress })),
      ),
    onExportBackup: () =>
      runTask('backup', async (onProgress) => {
        const { settings, preferences } = controller.store.getState();
        return describeExport(
          await exportBackup({ history, fileSharing, clock, settings, preferences, onProgress }),
        );
      }),
    onPickBackup: () =>
      runTask('check', async (onProgress) => {
        const file = await fileSharing.pickFile();
        return file && { step: 'confirming', plan: await prepareRestore({ file, history, onProgress }) };
      }),
    onRestore: (plan: RestorePlan) =>
      runTask('restore', async (onProgress) => {
        const { addedWorkoutCount, areSettingsRestored } = await applyRestore({
          plan,
          history,
          controller,
          onProgress,
        });
        const settingsResult = areSettingsRestored
          ? 'Your settings are restored.'
          : 'Storage is full, so your settings weren’t stored.';
        return {
          step: 'ended',
          title: 'Backup restored',
          message: `${formatCount(addedWorkoutCount, 'workout')} added. ${settingsResult}`,
        };
      }),
  };
}

export type TransferModel = ReturnType<typeof useTransfer>;
