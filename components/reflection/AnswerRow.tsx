import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { reflectionStrings } from '@/constants/strings/reflection';
import { SPACING } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFormatter } from '@/hooks/useFormatter';
import { useDeleteJournalEntry } from '@/hooks/useJournalEntries';
import { findPrompt } from '@/lib/prompts';
import type { JournalEntry } from '@/lib/schemas/journalEntry';

export function AnswerRow({ answer }: { answer: JournalEntry }): ReactElement {
  const deleteAnswer = useDeleteJournalEntry(reflectionStrings.deleted);
  const dateTime = useFormatter().formatDateTime(answer.createdAt, useCurrentTime());
  const prompt = findPrompt(answer.promptId);
  return (
    <View style={styles.row}>
      <View accessible style={styles.text}>
        {prompt && (
          <AppText variant="label" color="urge">
            {prompt.text}
          </AppText>
        )}
        <AppText>{answer.body}</AppText>
        <AppText variant="caption" color="textMuted">
          {dateTime}
        </AppText>
      </View>
      <IconButton
        icon="trash-outline"
        color="textMuted"
        label={reflectionStrings.deleteLabel(dateTime)}
        onPress={() => deleteAnswer(answer)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  text: { flex: 1, gap: 2 },
});
