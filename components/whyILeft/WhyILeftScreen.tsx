import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NoContactState } from '@/components/contacts/NoContactState';
import { Button } from '@/components/ui/Button';
import { CollectionGate } from '@/components/ui/CollectionGate';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { whyILeftStrings } from '@/constants/strings/whyILeft';
import { useSelectedContact } from '@/hooks/useContacts';
import { useStores } from '@/hooks/useStores';

import { WhyILeftList } from './WhyILeftList';

export function WhyILeftScreen(): ReactElement {
  const { from } = useLocalSearchParams<{ from?: string }>();
  const { redFlags } = useStores();
  const contact = useSelectedContact();
  return (
    <Screen
      header={<Header title={whyILeftStrings.title} />}
      isScrollable={!contact}
      footer={
        <Button
          label={whyILeftStrings.breathe}
          icon="leaf"
          onPress={() => router.push({ pathname: '/breathing', params: from ? { from } : {} })}
        />
      }
    >
      {contact ? (
        <CollectionGate store={redFlags}>
          <WhyILeftList contact={contact} />
        </CollectionGate>
      ) : (
        <NoContactState />
      )}
    </Screen>
  );
}
