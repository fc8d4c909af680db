import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { weeklyNoteStrings } from '@/constants/strings/weeklyNotes';
import { SPACING } from '@/constants/theme';
import { FREE_TOOL_PATHS, type FreeTool, type WeeklyNote } from '@/lib/weeklyNotes';

/** Pushing one of these would stack a second tab navigator over the first. */
const TAB_TOOLS: FreeTool[] = ['guides', 'milestones'];

function openTool(tool: FreeTool): void {
  if (TAB_TOOLS.includes(tool)) router.dismissTo(FREE_TOOL_PATHS[tool]);
  else router.push(FREE_TOOL_PATHS[tool]);
}

export function WeeklyNoteBody({
  note,
  isCurrent,
}: {
  note: WeeklyNote;
  isCurrent?: boolean;
}): ReactElement {
  return (
    <View style={styles.body}>
      <AppText>{note.body}</AppText>
      <View style={styles.suggestion}>
        <AppText variant="label" color="accent">
          {weeklyNoteStrings.suggestion}
        </AppText>
        <AppText>{note.suggestion}</AppText>
      </View>
      <Button
        label={weeklyNoteStrings.tools[note.tool]}
        variant={isCurrent ? 'filled' : 'tonal'}
        isSmall={!isCurrent}
        onPress={() => openTool(note.tool)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  suggestion: { gap: 2 },
});
