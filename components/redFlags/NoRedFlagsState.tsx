import type { ReactElement, ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { redFlagStrings } from '@/constants/strings/redFlags';
import { useIsContactWritable } from '@/hooks/useContacts';

interface NoRedFlagsStateProps {
  contactId: string;
  /** The add button, which a read-only contact does not show. */
  children?: ReactNode;
}

export function NoRedFlagsState({ contactId, children }: NoRedFlagsStateProps): ReactElement {
  const { empty, emptyReadOnly } = redFlagStrings.list;
  const isWritable = useIsContactWritable(contactId);
  return (
    <EmptyState
      icon="flag"
      tone="redFlag"
      title={empty.title}
      message={isWritable ? empty.message : emptyReadOnly}
    >
      {isWritable && children}
    </EmptyState>
  );
}
