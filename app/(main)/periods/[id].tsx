import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EarlierPeriodScreen } from '@/components/milestones/EarlierPeriodScreen';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { useSelectedContact } from '@/hooks/useContacts';

export default function EarlierPeriodRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const contact = useSelectedContact();
  return contact ? <EarlierPeriodScreen contact={contact} relapseId={id} /> : <NotFoundScreen />;
}
