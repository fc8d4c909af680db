import { use, useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LogTimeField } from '@/components/logs/LogTimeField';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { TextField } from '@/components/ui/TextField';
import { ScrollViewportContext } from '@/components/ui/useScrollViewport';
import { formStrings } from '@/constants/strings/forms';
import { urgeStrings } from '@/constants/strings/urges';
import { SPACING } from '@/constants/theme';
import type { FieldProps } from '@/hooks/useForm';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useStartOfToday } from '@/hooks/useStartOfToday';
import { isDateTimePreset, type DateTimeValue } from '@/lib/dateTimePresets';
import { NOTE_MAX_LENGTH } from '@/lib/schemas/fields';

const NOTE_PROPS = { maxLength: NOTE_MAX_LENGTH, lineCount: 2, isOptional: true };

interface TimeAndNotesProps {
  time: FieldProps<DateTimeValue>;
  triggerNote: FieldProps<string>;
  actionNote: FieldProps<string>;
}

/** The urge form's collapsible fields. They start expanded with a note, and expand on an error. */
export function TimeAndNotes({ time, triggerNote, actionNote }: TimeAndNotesProps): ReactElement {
  const strings = urgeStrings.form;
  const formatter = useFormatter();
  const startOfToday = useStartOfToday();
  const isCompact = useIsCompactLayout();
  const { revealView } = use(ScrollViewportContext);
  const fieldsRef = useRef<View>(null);
  const [state, setState] = useState<'collapsed' | 'initiallyExpanded' | 'expanded'>(
    triggerNote.value || actionNote.value ? 'initiallyExpanded' : 'collapsed',
  );
  const isExpanded = state !== 'collapsed';
  if (!isExpanded && [time, triggerNote, actionNote].some(({ error }) => error))
    setState('expanded');

  // The fields open below the visible area.
  const revealFields = useEffectEvent(() => revealView(fieldsRef.current));
  useEffect(() => {
    if (state === 'expanded') revealFields();
  }, [state]);

  const timeLabel = isDateTimePreset(time.value)
    ? formStrings.presets[time.value]
    : formatter.formatDateTime(time.value, startOfToday);
  const collapsedLabel = isExpanded ? undefined : timeLabel;

  return (
    <>
      <ListRow
        title={strings.details}
        subtitle={isCompact ? collapsedLabel : undefined}
        aria-label={`${strings.details}, ${timeLabel}`}
        aria-expanded={isExpanded}
        onPress={() => setState(isExpanded ? 'collapsed' : 'expanded')}
        trailing={
          <>
            {!isCompact && (
              <AppText variant="detail" color="textMuted">
                {collapsedLabel}
              </AppText>
            )}
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textMuted" />
          </>
        }
      />
      {isExpanded && (
        <View ref={fieldsRef} collapsable={false} style={styles.fields}>
          <LogTimeField {...time} />
          <TextField
            label={strings.triggerNote}
            placeholder={strings.triggerNotePlaceholder}
            {...NOTE_PROPS}
            {...triggerNote}
          />
          <TextField
            label={strings.actionNote}
            placeholder={strings.actionNotePlaceholder}
            {...NOTE_PROPS}
            {...actionNote}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.lg, padding: SPACING.lg, paddingTop: 0 },
});
