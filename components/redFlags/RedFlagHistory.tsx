import type { ReactElement } from 'react';

import { Footnote } from '@/components/ui/Footnote';
import { redFlagStrings } from '@/constants/strings/redFlags';
import { useFormatter } from '@/hooks/useFormatter';
import { useStartOfToday } from '@/hooks/useStartOfToday';
import type { RedFlag } from '@/lib/schemas/redFlag';

/** When the red flag was written and last edited. A restored record may have neither. */
export function RedFlagHistory({ redFlag }: { redFlag: RedFlag }): ReactElement | null {
  const { formatDateTime } = useFormatter();
  const startOfToday = useStartOfToday();
  const parts = (['createdAt', 'updatedAt'] as const).flatMap((name) => {
    const timestamp = redFlag[name];
    return timestamp ? [redFlagStrings.form[name](formatDateTime(timestamp, startOfToday))] : [];
  });
  return parts.length > 0 ? <Footnote text={parts.join(' · ')} isCentered /> : null;
}
