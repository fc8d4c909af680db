import type { ReactElement } from 'react';

import { Footnote } from '@/components/ui/Footnote';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { homeStrings } from '@/constants/strings/home';
import { weeklyNoteStrings } from '@/constants/strings/weeklyNotes';
import { useSelectedContact } from '@/hooks/useContacts';
import { useCurrentTimeSelector } from '@/hooks/useCurrentTime';
import { getCurrentWeek, WEEKLY_NOTES } from '@/lib/weeklyNotes';

import { CurrentWeekCard } from './CurrentWeekCard';
import { WeeklyNoteSection } from './WeeklyNoteSection';

export function WeeklyNotesScreen(): ReactElement {
  const contact = useSelectedContact();
  const currentWeek = useCurrentTimeSelector(
    (now) => contact && getCurrentWeek(contact.startAt, now),
  );
  const currentNote = WEEKLY_NOTES.find(({ week }) => week === currentWeek);

  return (
    <Screen header={<Header title={homeStrings.firstPhase} />}>
      {currentNote ? (
        <>
          <CurrentWeekCard note={currentNote} />
          <Footnote text={weeklyNoteStrings.pace} />
          <WeeklyNoteSection
            title={weeklyNoteStrings.laterWeeks}
            notes={WEEKLY_NOTES.filter(({ week }) => week > currentNote.week)}
          />
          <WeeklyNoteSection
            title={weeklyNoteStrings.earlierWeeks}
            notes={WEEKLY_NOTES.filter(({ week }) => week < currentNote.week)}
          />
        </>
      ) : (
        <>
          {contact && (
            <Notice icon="sunny-outline" tone="success" {...weeklyNoteStrings.complete} />
          )}
          <WeeklyNoteSection title={weeklyNoteStrings.allWeeks} notes={WEEKLY_NOTES} />
          <Footnote text={weeklyNoteStrings.pace} />
        </>
      )}
    </Screen>
  );
}
