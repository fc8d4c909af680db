import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useIsOnboarded } from '@/hooks/useContacts';

/** Routes that are not named here, such as Safety, open before and after onboarding. */
export function RootStack(): ReactElement {
  const isOnboarded = useIsOnboarded();
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={isOnboarded}>
        <Stack.Screen name="(main)" />
      </Stack.Protected>
      <Stack.Protected guard={!isOnboarded}>
        <Stack.Screen name="welcome" />
      </Stack.Protected>
    </Stack>
  );
}
