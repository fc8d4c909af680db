import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RadioRow } from '@/components/ui/RadioRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { contactStrings } from '@/constants/strings/contacts';
import type { Contact } from '@/lib/schemas/contact';

import { useContactSummary } from './useContactSummary';

interface ContactRadioGroupProps {
  contacts: Contact[];
  value: string | undefined;
  onChange: (contactId: string) => void;
}

export function ContactRadioGroup({
  contacts,
  value,
  onChange,
}: ContactRadioGroupProps): ReactElement {
  return (
    <View role="radiogroup" aria-label={contactStrings.list.title}>
      <RowGroup>
        {contacts.map((contact) => (
          <ContactOption
            key={contact.id}
            contact={contact}
            isSelected={contact.id === value}
            onPress={() => onChange(contact.id)}
          />
        ))}
      </RowGroup>
    </View>
  );
}

function ContactOption({
  contact,
  ...rowProps
}: {
  contact: Contact;
  isSelected: boolean;
  onPress: () => void;
}): ReactElement {
  return <RadioRow {...rowProps} title={contact.nickname} subtitle={useContactSummary(contact)} />;
}
