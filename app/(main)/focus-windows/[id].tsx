import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditFocusWindowScreen } from '@/components/focusWindows/EditFocusWindowScreen';
import { PremiumGate } from '@/components/premium/PremiumGate';

export default function EditFocusWindowRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <PremiumGate feature="focusWindows">
      <EditFocusWindowScreen id={id} />
    </PremiumGate>
  );
}
