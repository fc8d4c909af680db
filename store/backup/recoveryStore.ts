import { createStore, type StoreApi } from 'zustand/vanilla';

import { BackupError, type Backup } from '@/lib/backup/backup';
import { isUnusedPlaceholder } from '@/lib/backup/orphanedRecords';
import { ignoreProgress } from '@/lib/batches';
import type { Files } from '@/services/files';
import type { StoreContext } from '@/store/storeContext';

import { readSnapshot } from './readBackup';
import { acknowledgeDamage, hasUnresolvedDamage } from './storageDamage';

interface SnapshotResult {
  snapshot: Backup | undefined;
  /** Set when a snapshot exists and cannot be opened. */
  snapshotError: BackupError | undefined;
}

export interface RecoveryState extends SnapshotResult {
  /** The recovery screen replaces the navigator, and no background task runs, while this is set. */
  isPending: boolean;
}

export interface RecoveryStore extends StoreApi<RecoveryState> {
  /** Call once the settings and contacts have loaded. A normal launch touches no file. */
  detectFault: () => Promise<void>;
  /** Ends the recovery with the readable data as it is. */
  continueWithoutRestore: () => Promise<void>;
  finish: () => void;
}

const SETTLED_STATE: RecoveryState = {
  isPending: false,
  snapshot: undefined,
  snapshotError: undefined,
};

async function loadSnapshot(files: Files): Promise<SnapshotResult> {
  try {
    return { snapshot: await readSnapshot(files, ignoreProgress), snapshotError: undefined };
  } catch (error) {
    if (!(error instanceof BackupError)) throw error;
    return { snapshot: undefined, snapshotError: error };
  }
}

/** Judges storage that lacks the `onboarded` flag or every contact by what the snapshot holds. */
function isDataLost(onboarded: boolean, { snapshot, snapshotError }: SnapshotResult): boolean {
  // Only an onboarded app writes a snapshot.
  if (!onboarded) return snapshot !== undefined || snapshotError !== undefined;
  // A settings write can follow the loss, which leaves the flag as the only stored value.
  return snapshot?.contacts.some((contact) => !isUnusedPlaceholder(contact)) ?? false;
}

export function createRecoveryStore(context: StoreContext): RecoveryStore {
  const { services, database, settings, contacts } = context;
  const store = createStore<RecoveryState>(() => SETTLED_STATE);
  const finish = (): void => store.setState(SETTLED_STATE);
  database.onClear(finish);

  /**
   * Lost settings load as defaults, with the lock off. This sets them in memory only, since writes
   * may be paused; the next settings write stores them. The entitlement comes along, or the lock
   * would switch off as if Premium had lapsed.
   */
  async function reinstateSettings(snapshot: Backup | undefined): Promise<void> {
    // Without a snapshot nothing says whether the lock was on, so it is assumed that it was.
    const lockEnabled =
      snapshot?.settings.lockEnabled ?? (await services.authenticator.isAvailable());
    settings.setState({
      ...snapshot?.settings,
      lockEnabled,
      onboarded: false,
      acknowledgedDamagedKeys: [],
    });
  }

  return {
    ...store,
    finish,
    async detectFault() {
      const { onboarded } = settings.getState();
      // While the settings and a contact are readable, Home's notice reports any damage.
      if (onboarded && contacts.getState().contacts.length > 0) return;
      const result = await loadSnapshot(services.files);
      const isDamaged = hasUnresolvedDamage(database.status.getState(), settings.getState());
      if (!isDamaged && !isDataLost(onboarded, result)) return;
      if (!onboarded) await reinstateSettings(result.snapshot);
      store.setState({ isPending: true, ...result });
    },
    async continueWithoutRestore() {
      database.resumeWrites();
      // `onboarded` goes first: acknowledged damage beside an unset flag would open Welcome.
      await settings.update({ onboarded: true });
      await acknowledgeDamage(context);
      finish();
    },
  };
}
