import { Fragment, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { safetyStrings } from '@/constants/strings/safety';
import { SPACING } from '@/constants/theme';
import type { Helpline } from '@/lib/helplines';

import { useCallHelpline } from './useCallHelpline';

export function EmergencyCard({ helplines }: { helplines: Helpline[] }): ReactElement {
  const callHelpline = useCallHelpline();
  return (
    <Card tone="error" style={{ gap: SPACING.sm }}>
      <AppText role="heading" aria-level={2} variant="title">
        {safetyStrings.emergencyTitle}
      </AppText>
      <AppText>
        {helplines.length > 0 ? safetyStrings.emergencyMessage : safetyStrings.emergencyFallback}
      </AppText>
      {helplines.map((helpline) => (
        <Fragment key={helpline.number}>
          <AppText variant="label" selectable style={{ marginTop: SPACING.xs }}>
            {`${helpline.name}: ${helpline.number}`}
          </AppText>
          <Button
            label={safetyStrings.callNumber(helpline.number)}
            icon="call"
            tone="error"
            onPress={() => callHelpline(helpline)}
          />
          {helpline.note && <AppText variant="detail">{helpline.note}</AppText>}
        </Fragment>
      ))}
    </Card>
  );
}
