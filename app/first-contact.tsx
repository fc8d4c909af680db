import type { ReactElement } from 'react';

import { ContactForm } from '@/components/contacts/ContactForm';

export default function FirstContactRoute(): ReactElement {
  return <ContactForm />;
}
