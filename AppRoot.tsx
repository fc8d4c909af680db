import { ExpoRoot } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { AppProviders } from '@/components/shell/AppProviders';
import type { Services } from '@/services/services';
import { createStores } from '@/store/createStores';

const routeContext = require.context('./app');

export function AppRoot({ services }: { services: Services }): ReactElement {
  const [stores] = useState(() => createStores(services));
  return (
    <AppProviders stores={stores}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
