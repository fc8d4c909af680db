import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { journalStrings } from '@/constants/strings/journal';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { JOURNAL_PROMPTS, JOURNAL_TOPICS } from '@/lib/prompts';

interface PromptSheetProps {
  /** Called after `onClose`. */
  onSelect: (promptId: string) => void;
  onClose: () => void;
}

export function PromptSheet({ onSelect, onClose }: PromptSheetProps): ReactElement {
  return (
    <Sheet title={journalStrings.prompts.title} onClose={onClose}>
      {JOURNAL_TOPICS.map((topic) => (
        <Fragment key={topic}>
          <SectionHeading title={journalStrings.prompts.topics[topic]} />
          <RowGroup>
            {JOURNAL_PROMPTS.filter((prompt) => prompt.topic === topic).map(({ id, text }) => (
              <Touchable
                key={id}
                onPress={() => {
                  onClose();
                  onSelect(id);
                }}
                style={styles.row}
              >
                <AppText>{text}</AppText>
              </Touchable>
            ))}
          </RowGroup>
        </Fragment>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
