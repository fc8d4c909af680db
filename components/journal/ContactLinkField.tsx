import { useState, type ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ChipLayout } from '@/components/ui/ChipGroup';
import { Field } from '@/components/ui/Field';
import { journalStrings } from '@/constants/strings/journal';
import { useContacts } from '@/hooks/useContacts';
import type { FieldProps } from '@/hooks/useForm';

/** Offers the unarchived contacts, and the one that was linked when the form opened. */
export function ContactLinkField({
  value,
  onChange,
}: FieldProps<string | undefined>): ReactElement | null {
  const { contact: label, noContact } = journalStrings.editor;
  const [initialContactId] = useState(value);
  const contacts = useContacts().filter(({ id, archived }) => !archived || id === initialContactId);
  if (contacts.length === 0) return null;
  return (
    <Card>
      <Field label={label}>
        <ChipLayout label={label}>
          <Chip
            label={noContact}
            isSelected={!contacts.some(({ id }) => id === value)}
            onPress={() => onChange(undefined)}
          />
          {contacts.map(({ id, nickname }) => (
            <Chip
              key={id}
              label={nickname}
              isSelected={id === value}
              onPress={() => onChange(id)}
            />
          ))}
        </ChipLayout>
      </Field>
    </Card>
  );
}
