import type { ReactElement } from 'react';

import { BackupTasks } from '@/components/backup/BackupTasks';
import { RecoveryGate } from '@/components/backup/RecoveryGate';
import { RecoveryScreen } from '@/components/backup/RecoveryScreen';
import { LockGate } from '@/components/lock/LockGate';
import { BackgroundTasks } from '@/components/shell/BackgroundTasks';
import { NavigationTheme } from '@/components/shell/NavigationTheme';
import { RootStack } from '@/components/shell/RootStack';
import { StartupGate } from '@/components/shell/StartupGate';
import { PortalHost } from '@/components/ui/Portal';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

export default function RootLayout(): ReactElement {
  return (
    <NavigationTheme>
      <StartupGate>
        <RecoveryGate>
          <BackgroundTasks />
          <BackupTasks />
        </RecoveryGate>
        <LockGate>
          <PortalHost>
            <RecoveryGate fallback={<RecoveryScreen />}>
              <RootStack />
            </RecoveryGate>
          </PortalHost>
        </LockGate>
      </StartupGate>
    </NavigationTheme>
  );
}
