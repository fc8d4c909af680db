import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { logStrings } from '@/constants/strings/logs';
import { urgeStrings } from '@/constants/strings/urges';
import { useFormatter } from '@/hooks/useFormatter';
import { useStartOfToday } from '@/hooks/useStartOfToday';
import type { Urge } from '@/lib/schemas/urge';

/** Every field of an urge that cannot be edited. */
export function UrgeDetails({ entry }: { entry: Urge }): ReactElement {
  const { form, triggers, actions, strengthName } = urgeStrings;
  const dateTime = useFormatter().formatDateTime(entry.occurredAt, useStartOfToday());
  return (
    <RowGroup>
      <ListRow title={logStrings.time} subtitle={dateTime} />
      <ListRow title={form.trigger} subtitle={triggers[entry.trigger]} />
      {entry.triggerNote && <ListRow title={form.triggerNote} subtitle={entry.triggerNote} />}
      <ListRow
        title={form.strength}
        subtitle={`${entry.strength} · ${strengthName(entry.strength)}`}
      />
      {entry.action !== 'none' && <ListRow title={form.action} subtitle={actions[entry.action]} />}
      {entry.actionNote && <ListRow title={form.actionNote} subtitle={entry.actionNote} />}
      {entry.contacted && <ListRow title={form.contacted} />}
    </RowGroup>
  );
}
