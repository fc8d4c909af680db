import { router } from 'expo-router';
import { type ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { RecordFormScreen } from '@/components/ui/RecordFormScreen';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { focusWindowStrings } from '@/constants/strings/focusWindows';
import { SPACING } from '@/constants/theme';
import { useForm } from '@/hooks/useForm';
import { useFormatter } from '@/hooks/useFormatter';
import { useRecordId } from '@/hooks/useRecordId';
import { useStores } from '@/hooks/useStores';
import { formatSchedule } from '@/lib/focusScheduleText';
import { getTimesAroundHour, ISO_WEEKDAYS } from '@/lib/focusWindows';
import {
  FOCUS_WINDOW_NAME_MAX_LENGTH,
  focusWindowSchema,
  type FocusWindow,
} from '@/lib/schemas/focusWindow';

import { TimeRangeField } from './TimeRangeField';
import { WeekdayField } from './WeekdayField';

const strings = focusWindowStrings.form;

function buildNewWindow(id: string, peakHour: number | undefined): FocusWindow {
  const schedule =
    peakHour === undefined
      ? { name: '', weekdays: [], start: '22:00', end: '07:00' }
      : { name: strings.peakName, weekdays: ISO_WEEKDAYS, ...getTimesAroundHour(peakHour) };
  return { id, ...schedule, remind: true, enabled: true, notificationIds: [] };
}

/** Ends on the list even when Insights opened the form, because the list shows reminder problems. */
function navigateToList(): void {
  router.dismissTo('/focus-windows');
}

interface FocusWindowFormProps {
  /** The window to edit. Without it, the form adds one. */
  focusWindow?: FocusWindow;
  /** Prefills a new window around this hour. */
  peakHour?: number;
}

export function FocusWindowForm({ focusWindow, peakHour }: FocusWindowFormProps): ReactElement {
  const { focusWindows } = useStores();
  const formatter = useFormatter();
  const id = useRecordId(focusWindow?.id);
  const form = useForm({
    initialValues: focusWindow ?? buildNewWindow(id, peakHour),
    getSchema: () => focusWindowSchema,
    onSave: focusWindows.save,
    onSaved: navigateToList,
  });
  const { weekdays, start, end } = form.values;
  const hasSchedule = weekdays.length > 0 && start !== end;

  return (
    <RecordFormScreen
      store={focusWindows}
      record={focusWindow}
      deleteStrings={strings}
      title={focusWindow ? strings.editTitle : strings.newTitle}
      submitLabel={strings.submit}
      form={form}
    >
      <Card style={{ gap: SPACING.lg }}>
        <TextField
          label={strings.name}
          placeholder={strings.namePlaceholder}
          hint={strings.nameHint}
          maxLength={FOCUS_WINDOW_NAME_MAX_LENGTH}
          {...form.getFieldProps('name')}
        />
        <WeekdayField {...form.getFieldProps('weekdays')} />
        <TimeRangeField
          start={form.getFieldProps('start')}
          end={form.getFieldProps('end')}
          hint={hasSchedule ? formatSchedule(form.values, formatter) : undefined}
        />
      </Card>
      <RowGroup>
        <SwitchRow
          title={strings.remind}
          subtitle={strings.remindHint(focusWindowStrings.notification.title)}
          {...form.getFieldProps('remind')}
        />
        {focusWindow && <SwitchRow title={strings.enabled} {...form.getFieldProps('enabled')} />}
      </RowGroup>
    </RecordFormScreen>
  );
}
