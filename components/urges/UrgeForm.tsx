import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { IntensityTiles } from '@/components/ui/IntensityTiles';
import { RecordFormScreen } from '@/components/ui/RecordFormScreen';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { logStrings } from '@/constants/strings/logs';
import { urgeStrings } from '@/constants/strings/urges';
import { SPACING } from '@/constants/theme';
import { useForm } from '@/hooks/useForm';
import { useRecordId } from '@/hooks/useRecordId';
import { useStores } from '@/hooks/useStores';
import type { ContactRecord } from '@/lib/schemas/contact';
import {
  createUrgeInputSchema,
  MAX_STRENGTH,
  URGE_ACTIONS,
  URGE_TRIGGERS,
  type Urge,
  type UrgeInput,
} from '@/lib/schemas/urge';

import { TimeAndNotes } from './TimeAndNotes';
import { UrgeShortcuts } from './UrgeShortcuts';

/** `none` has no chip: it is the value while no chip is selected. */
const ACTION_OPTIONS = URGE_ACTIONS.filter((action) => action !== 'none');

interface UrgeFormProps {
  contact: ContactRecord;
  urge: Urge | undefined;
  onSaved: (input: UrgeInput) => void;
}

export function UrgeForm({ contact, urge, onSaved }: UrgeFormProps): ReactElement {
  const strings = urgeStrings.form;
  const { urges } = useStores();
  const id = useRecordId(urge?.id);
  const form = useForm({
    initialValues: {
      trigger: urge?.trigger,
      strength: urge?.strength,
      action: urge?.action ?? 'none',
      contacted: urge?.contacted ?? false,
      occurredAt: urge?.occurredAt ?? 'justNow',
      triggerNote: urge?.triggerNote ?? '',
      actionNote: urge?.actionNote ?? '',
    },
    getSchema: createUrgeInputSchema,
    onSave: (input) => urges.save({ ...input, id, contactId: contact.id }),
    onSaved,
  });
  const actionField = form.getFieldProps('action');

  return (
    <RecordFormScreen
      store={urges}
      record={urge}
      title={urge ? strings.editTitle : urgeStrings.add}
      submitLabel={urge ? logStrings.submitEdit : strings.submit}
      deleteStrings={strings}
      form={form}
    >
      {!urge && <UrgeShortcuts />}
      <Card style={{ padding: SPACING.md }}>
        <ChipGroup
          label={strings.trigger}
          options={URGE_TRIGGERS}
          optionLabels={urgeStrings.triggers}
          {...form.getFieldProps('trigger')}
        />
        <IntensityTiles
          label={strings.strength}
          maxLevel={MAX_STRENGTH}
          getLevelName={urgeStrings.strengthName}
          {...form.getFieldProps('strength')}
        />
        <ChipGroup
          label={strings.action}
          options={ACTION_OPTIONS}
          optionLabels={urgeStrings.actions}
          value={actionField.value}
          onChange={(action) =>
            actionField.onChange(action === actionField.value ? 'none' : action)
          }
        />
      </Card>
      <RowGroup>
        <SwitchRow title={strings.contacted} {...form.getFieldProps('contacted')} />
        <TimeAndNotes
          time={form.getFieldProps('occurredAt')}
          triggerNote={form.getFieldProps('triggerNote')}
          actionNote={form.getFieldProps('actionNote')}
        />
      </RowGroup>
    </RecordFormScreen>
  );
}
