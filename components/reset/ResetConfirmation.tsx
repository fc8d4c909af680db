import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { commonStrings } from '@/constants/strings/common';
import { resetStrings } from '@/constants/strings/reset';
import { navigateHome } from '@/hooks/navigation';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useRunAction } from '@/hooks/useRunAction';
import { useStores } from '@/hooks/useStores';
import type { ContactRecord } from '@/lib/schemas/contact';

import { KeptTotals } from './KeptTotals';

export function ResetConfirmation({
  contact,
  relapseId,
}: {
  contact: ContactRecord;
  relapseId: string;
}): ReactElement {
  const { contacts } = useStores();
  const runAction = useRunAction();
  const now = useCurrentTime();

  async function undoReset(): Promise<void> {
    if (
      await runAction(() => contacts.undoReset(contact.id, relapseId), {
        message: resetStrings.undone,
      })
    )
      navigateHome();
  }

  return (
    <Screen
      header={
        <Header
          title={resetStrings.confirmationHeader}
          leftAction="close"
          onLeftAction={navigateHome}
        />
      }
      footer={
        <>
          <Button label={commonStrings.done} onPress={navigateHome} />
          <Button label={resetStrings.undo} variant="text" onPress={undoReset} />
        </>
      }
    >
      <EmptyState
        icon="sunny"
        tone="urge"
        title={resetStrings.confirmationTitle}
        message={resetStrings.confirmationMessage}
      />
      <Card>
        <KeptTotals contact={contact} now={now} />
      </Card>
    </Screen>
  );
}
