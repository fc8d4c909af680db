import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { guideStrings } from '@/constants/strings/guides';
import { CHROME_MAX_FONT_SCALE, SPACING } from '@/constants/theme';
import { navigateBack } from '@/hooks/navigation';
import { useIsContactWritable } from '@/hooks/useContacts';
import { getGuideStatus, type GuideStatus } from '@/lib/guideProgress';
import type { ContactRecord } from '@/lib/schemas/contact';

import { CheckMark } from './CheckMark';
import { useSetGuideStatus } from './useSetGuideStatus';

interface GuideStatusControlsProps {
  contact: ContactRecord;
  platformId: string;
}

/** A guide's footer. Marking the guide returns to the list; clearing the mark stays on it. */
export function GuideStatusControls({
  contact,
  platformId,
}: GuideStatusControlsProps): ReactElement {
  const isClosing = useRef(false);
  const status = getGuideStatus(contact, platformId);
  const setStatus = useSetGuideStatus(contact, platformId);
  const isWritable = useIsContactWritable(contact.id);

  async function markAndClose(nextStatus: GuideStatus): Promise<void> {
    // A double tap would otherwise go back twice.
    if (isClosing.current) return;
    isClosing.current = true;
    if (await setStatus(nextStatus)) navigateBack();
    else isClosing.current = false;
  }

  if (isWritable && status === 'notStarted') {
    return (
      <View style={styles.line}>
        <Button
          label={guideStrings.statuses.na}
          variant="text"
          onPress={() => markAndClose('na')}
          style={styles.item}
        />
        <Button
          label={guideStrings.markDone}
          onPress={() => markAndClose('done')}
          style={styles.item}
        />
      </View>
    );
  }
  return (
    <View style={styles.line}>
      <View style={[styles.item, styles.status]}>
        <CheckMark status={status} />
        <AppText variant="bodyBold" maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}>
          {guideStrings.statuses[status]}
        </AppText>
      </View>
      {isWritable && (
        <Button
          label={guideStrings.markNotStarted}
          variant="tonal"
          onPress={() => setStatus('notStarted')}
          style={styles.item}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  item: { flexGrow: 1 },
  status: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
});
