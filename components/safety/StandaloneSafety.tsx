import type { ReactElement } from 'react';

import { PortalHost } from '@/components/ui/Portal';
import { useHardwareBack } from '@/hooks/useHardwareBack';

import { SafetyScreen } from './SafetyScreen';

/** Safety for screens that stand outside the navigator, such as the Lock Screen. */
export function StandaloneSafety({ onClose }: { onClose: () => void }): ReactElement {
  useHardwareBack(onClose);
  return (
    <PortalHost>
      <SafetyScreen onClose={onClose} />
    </PortalHost>
  );
}
