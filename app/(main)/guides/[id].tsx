import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { GuideScreen } from '@/components/guides/GuideScreen';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { findGuide } from '@/lib/guides';

export default function GuideRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const guide = findGuide(id);
  return guide ? <GuideScreen guide={guide} /> : <NotFoundScreen />;
}
