import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PaywallScreen } from '@/components/premium/PaywallScreen';

export default function PaywallRoute(): ReactElement {
  const { next } = useLocalSearchParams<{ next?: string }>();
  return <PaywallScreen nextPath={next} />;
}
