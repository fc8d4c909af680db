import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import * as v from 'valibot';

import { FocusWindowForm } from '@/components/focusWindows/FocusWindowForm';
import { PremiumGate } from '@/components/premium/PremiumGate';

const hourSchema = v.pipe(v.string(), v.digits(), v.transform(Number), v.maxValue(23));

export default function NewFocusWindowRoute(): ReactElement {
  const hour = v.safeParse(hourSchema, useLocalSearchParams().hour);
  return (
    <PremiumGate feature="focusWindows">
      <FocusWindowForm peakHour={hour.success ? hour.output : undefined} />
    </PremiumGate>
  );
}
