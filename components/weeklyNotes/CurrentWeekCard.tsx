import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Scene } from '@/components/scene/Scene';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { weeklyNoteStrings } from '@/constants/strings/weeklyNotes';
import { SPACING } from '@/constants/theme';
import { WEEKLY_NOTES, type WeeklyNote } from '@/lib/weeklyNotes';

import { WeeklyNoteBody } from './WeeklyNoteBody';

/** Constant, so that a counter reset never darkens the scene. */
const SCENE_PROGRESS = 0.5;

export function CurrentWeekCard({ note }: { note: WeeklyNote }): ReactElement {
  return (
    <Card isFlush>
      <View style={styles.scene}>
        <Scene progress={SCENE_PROGRESS} />
      </View>
      <View style={styles.heading}>
        <AppText variant="label" color="accent">
          {weeklyNoteStrings.currentWeek(note.week, WEEKLY_NOTES.length)}
        </AppText>
        <AppText role="heading" aria-level={2} variant="title">
          {note.title}
        </AppText>
      </View>
      <WeeklyNoteBody note={note} isCurrent />
    </Card>
  );
}

const styles = StyleSheet.create({
  scene: { height: 148 },
  heading: { padding: SPACING.lg, paddingBottom: SPACING.sm },
});
