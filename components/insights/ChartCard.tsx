import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';

interface ChartCardProps {
  /** The chart's finding. */
  headline: string;
  detail: string;
  children?: ReactNode;
}

export function ChartCard({ headline, detail, children }: ChartCardProps): ReactElement {
  return (
    <Card>
      <View>
        <AppText role="heading" aria-level={2} variant="bodyBold">
          {headline}
        </AppText>
        <AppText variant="detail" color="textMuted">
          {detail}
        </AppText>
      </View>
      {children}
    </Card>
  );
}
