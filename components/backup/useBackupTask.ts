import { useRef, useState } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useHaptics } from '@/hooks/useHaptics';
import { BackupError } from '@/lib/backup/backup';
import type { ReportProgress } from '@/lib/batches';
import { reportError } from '@/lib/errors';

export interface BackupTask {
  /** From 0 to 1 once the running task has reported any, and `undefined` otherwise. */
  progress: number | undefined;
  /** Why the last run failed. */
  errorMessage: string | undefined;
  /** Ignored while an earlier run is unfinished. */
  run: (task: (reportProgress: ReportProgress) => Promise<void>) => Promise<void>;
}

export function useBackupTask(): BackupTask {
  const playHaptic = useHaptics();
  const [progress, setProgress] = useState<number>();
  const [errorMessage, setErrorMessage] = useState<string>();
  const isRunning = useRef(false);
  useAnnouncement(errorMessage);

  const reportProgress: ReportProgress = (fraction) => {
    setProgress(fraction);
    // The timer hands the thread back, so that the new value can draw.
    return new Promise((resolve) => setTimeout(resolve));
  };

  const run: BackupTask['run'] = async (task) => {
    if (isRunning.current) return;
    isRunning.current = true;
    setErrorMessage(undefined);
    try {
      await task(reportProgress);
    } catch (error) {
      playHaptic('warning');
      setErrorMessage(error instanceof BackupError ? error.userMessage : reportError(error));
    }
    isRunning.current = false;
    setProgress(undefined);
  };

  return { progress, errorMessage, run };
}
