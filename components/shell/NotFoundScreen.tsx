import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { errorStrings } from '@/constants/strings/errors';
import { navigateHome } from '@/hooks/navigation';

export function NotFoundScreen(): ReactElement {
  const { header, title, message, action } = errorStrings.notFound;
  return (
    <Screen
      header={<Header title={header} />}
      footer={<Button label={action} onPress={navigateHome} />}
    >
      <EmptyState icon="compass-outline" title={title} message={message} />
    </Screen>
  );
}
