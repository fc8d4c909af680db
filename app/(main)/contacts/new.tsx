import { useState, type ReactElement } from 'react';

import { ContactForm } from '@/components/contacts/ContactForm';
import { LockedScreen } from '@/components/premium/PremiumGate';
import { useCanAddContact } from '@/hooks/useContacts';

export default function NewContactRoute(): ReactElement {
  const canAddContact = useCanAddContact();
  // Saving the first contact reaches the free limit, which must not replace the open form.
  const [couldAddContact] = useState(canAddContact);
  return couldAddContact || canAddContact ? (
    <ContactForm />
  ) : (
    <LockedScreen feature="multipleContacts" />
  );
}
