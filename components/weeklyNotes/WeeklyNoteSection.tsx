import { useState, type ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { weeklyNoteStrings } from '@/constants/strings/weeklyNotes';
import type { WeeklyNote } from '@/lib/weeklyNotes';

import { WeeklyNoteBody } from './WeeklyNoteBody';

/** A heading over collapsed notes. Renders nothing when `notes` is empty. */
export function WeeklyNoteSection({
  title,
  notes,
}: {
  title: string;
  notes: WeeklyNote[];
}): ReactElement | null {
  if (notes.length === 0) return null;
  return (
    <>
      <SectionHeading title={title} />
      <RowGroup>
        {notes.map((note) => (
          <CollapsibleNote key={note.week} note={note} />
        ))}
      </RowGroup>
    </>
  );
}

function CollapsibleNote({ note }: { note: WeeklyNote }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <ListRow
        title={note.title}
        subtitle={weeklyNoteStrings.week(note.week)}
        aria-expanded={isExpanded}
        trailing={
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textMuted" />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <WeeklyNoteBody note={note} />}
    </>
  );
}
