import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { resetStrings } from '@/constants/strings/reset';
import { urgeStrings } from '@/constants/strings/urges';
import { navigateBack } from '@/hooks/navigation';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { Timestamp } from '@/lib/time';

export function ResetOffer({ occurredAt }: { occurredAt: Timestamp }): ReactElement {
  const { title, message, decline } = urgeStrings.resetOffer;
  useAnnouncement(`${urgeStrings.form.saved}. ${title}`);
  return (
    <Screen
      header={<Header title={urgeStrings.form.saved} leftAction="close" />}
      footer={
        <>
          <Button
            label={resetStrings.title}
            onPress={() => router.replace({ pathname: '/reset', params: { occurredAt } })}
          />
          <Button label={decline} variant="text" onPress={navigateBack} />
        </>
      }
    >
      <EmptyState icon="hourglass-outline" title={title} message={message} />
    </Screen>
  );
}
