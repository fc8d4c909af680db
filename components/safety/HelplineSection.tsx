import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { safetyStrings } from '@/constants/strings/safety';
import { SPACING } from '@/constants/theme';
import type { Helpline } from '@/lib/helplines';

import { useCallHelpline } from './useCallHelpline';

interface HelplineSectionProps {
  title: string;
  helplines: Helpline[];
  /** Advice that is shown when `helplines` is empty. */
  fallback: string;
}

export function HelplineSection({
  title,
  helplines,
  fallback,
}: HelplineSectionProps): ReactElement {
  return (
    <>
      <SectionHeading title={title} />
      {helplines.length > 0 ? (
        <RowGroup>
          {helplines.map((helpline) => (
            <HelplineRow key={helpline.number} helpline={helpline} />
          ))}
        </RowGroup>
      ) : (
        <Card>
          <AppText>{fallback}</AppText>
        </Card>
      )}
    </>
  );
}

function HelplineRow({ helpline }: { helpline: Helpline }): ReactElement {
  const { name, number, serves, note } = helpline;
  const callHelpline = useCallHelpline();
  return (
    <View style={styles.row}>
      <AppText variant="bodyBold">{name}</AppText>
      <AppText variant="detail" color="textMuted">
        {[`${serves}.`, note].filter(Boolean).join(' ')}
      </AppText>
      <View style={styles.numberLine}>
        <AppText variant="heading" selectable style={styles.number}>
          {number}
        </AppText>
        <Button
          label={safetyStrings.call}
          accessibilityLabel={safetyStrings.callLabel(name, number)}
          icon="call"
          variant="tonal"
          isSmall
          onPress={() => callHelpline(helpline)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { padding: SPACING.lg, paddingBottom: SPACING.md, gap: 2 },
  numberLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    marginTop: SPACING.xs,
  },
  number: { flexShrink: 1 },
});
