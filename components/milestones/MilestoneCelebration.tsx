import { useEffect, useState, type ReactElement } from 'react';

import { useCurrentTimeSelector } from '@/hooks/useCurrentTime';
import { useStores } from '@/hooks/useStores';
import { getHighestMilestoneDays } from '@/lib/milestones';
import type { ContactRecord } from '@/lib/schemas/contact';

import { CelebrationCard } from './CelebrationCard';

/** Celebrates the highest newly earned milestone once. Key it by contact and period. */
export function MilestoneCelebration({ contact }: { contact: ContactRecord }): ReactElement | null {
  const { contacts } = useStores();
  const highestDays = useCurrentTimeSelector((now) => getHighestMilestoneDays(contact, now));
  const [dismissedDays, setDismissedDays] = useState(contact.celebratedDays);
  const isUncelebrated = highestDays > contact.celebratedDays;

  useEffect(() => {
    if (!isUncelebrated) return;
    // A failed write only repeats the celebration at the next launch.
    contacts
      .markCelebrated(contact.id)
      .catch((error: unknown) => console.warn('markCelebrated failed', error));
  }, [contacts, contact.id, isUncelebrated]);

  if (highestDays <= dismissedDays) return null;
  return (
    <CelebrationCard
      key={highestDays}
      days={highestDays}
      onDismiss={() => setDismissedDays(highestDays)}
    />
  );
}
