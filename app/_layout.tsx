import type { ReactElement } from 'react';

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
        <BackgroundTasks />
        <PortalHost>
          <RootStack />
        </PortalHost>
      </StartupGate>
    </NavigationTheme>
  );
}
