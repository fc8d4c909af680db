import { guideStrings } from '@/constants/strings/guides';
import { useHaptics } from '@/hooks/useHaptics';
import { useRunAction } from '@/hooks/useRunAction';
import { useStores } from '@/hooks/useStores';
import { getGuideStatus, setGuideStatus, type GuideStatus } from '@/lib/guideProgress';
import type { ContactRecord } from '@/lib/schemas/contact';

/** Returns a function that stores a status, offers Undo for a mark, and resolves to its success. */
export function useSetGuideStatus(
  contact: ContactRecord,
  platformId: string,
): (status: GuideStatus) => Promise<boolean> {
  const { contacts, toasts } = useStores();
  const runAction = useRunAction();
  const playHaptic = useHaptics();
  const previousStatus = getGuideStatus(contact, platformId);

  function saveStatus(status: GuideStatus): Promise<void> {
    return contacts.update(contact.id, (record, now) =>
      setGuideStatus(record, platformId, status, now),
    );
  }

  return async (status) => {
    toasts.dismiss();
    const isSaved = await runAction(
      () => saveStatus(status),
      status === 'notStarted'
        ? undefined
        : { message: guideStrings.marked[status], onUndo: () => saveStatus(previousStatus) },
    );
    if (isSaved) playHaptic(status === 'done' ? 'success' : 'selection');
    return isSaved;
  };
}
