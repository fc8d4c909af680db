import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { whyILeftStrings } from '@/constants/strings/whyILeft';
import { SPACING } from '@/constants/theme';

/** A longer reason is set as body text, which is easier to read at length. */
const QUOTE_MAX_LENGTH = 160;

export function ReasonCard({ reason }: { reason: string }): ReactElement {
  return (
    <Card tone="accent" style={{ padding: 20, gap: SPACING.sm }}>
      <AppText role="heading" aria-level={2} variant="label" color="textMuted">
        {whyILeftStrings.reasonHeading}
      </AppText>
      <AppText variant={reason.length > QUOTE_MAX_LENGTH ? 'body' : 'quote'}>{reason}</AppText>
    </Card>
  );
}
