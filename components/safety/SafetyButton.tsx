import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { HeaderPill } from '@/components/ui/HeaderPill';
import { commonStrings } from '@/constants/strings/common';

export function SafetyButton(): ReactElement {
  return (
    <HeaderPill
      icon="shield-checkmark"
      label={commonStrings.safety}
      onPress={() => router.push('/safety')}
    />
  );
}
