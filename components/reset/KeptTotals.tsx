import type { ReactElement } from 'react';

import { StatRow } from '@/components/ui/StatRow';
import { resetStrings } from '@/constants/strings/reset';
import { getDayTotals } from '@/lib/periods';
import type { ContactRecord } from '@/lib/schemas/contact';

/** The figures that a reset leaves in place. */
export function KeptTotals({
  contact,
  now,
}: {
  contact: ContactRecord;
  now: number;
}): ReactElement {
  const { longestDays, totalDays } = getDayTotals(contact, now);
  return (
    <StatRow
      stats={[
        { label: resetStrings.longest, value: longestDays },
        { label: resetStrings.total, value: totalDays },
        { label: resetStrings.milestones, value: contact.milestones.length },
      ]}
    />
  );
}
