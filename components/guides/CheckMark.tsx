import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';
import type { GuideStatus } from '@/lib/guideProgress';

const STATUS_ICONS = {
  notStarted: { name: 'ellipse-outline', color: 'outline' },
  done: { name: 'checkmark-circle', color: 'success' },
  na: { name: 'remove-circle-outline', color: 'textMuted' },
} as const;

/** The drawing of a checkbox. The pressable around it carries the role and the state. */
export function CheckMark({ status }: { status: GuideStatus }): ReactElement {
  return <Icon {...STATUS_ICONS[status]} size={28} />;
}
