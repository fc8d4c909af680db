import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { OptionalContactSwitcher } from '@/components/contacts/ContactSwitcher';
import { ReadOnlyNotice } from '@/components/contacts/ReadOnlyNotice';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { RowGroup } from '@/components/ui/RowGroup';
import { contactStrings } from '@/constants/strings/contacts';
import { guideStrings } from '@/constants/strings/guides';
import { preparationStrings } from '@/constants/strings/preparation';
import { getGuideSummary } from '@/lib/guideProgress';
import type { ContactRecord } from '@/lib/schemas/contact';

/** The cards that lead the list of guides. */
export function GuideOverview({ contact }: { contact: ContactRecord | undefined }): ReactElement {
  return (
    <>
      {contact ? (
        <ContactProgress contact={contact} />
      ) : (
        <Notice icon="book-outline" {...guideStrings.noContact}>
          <Button label={contactStrings.add} isSmall onPress={() => router.push('/contacts/new')} />
        </Notice>
      )}
      <RowGroup>
        <ListRow
          icon="map-outline"
          tone="script"
          title={preparationStrings.title}
          subtitle={preparationStrings.subtitle}
          onPress={() => router.push('/before-you-block')}
        />
      </RowGroup>
    </>
  );
}

function ContactProgress({ contact }: { contact: ContactRecord }): ReactElement {
  const { doneCount, totalCount, notApplicableCount } = getGuideSummary(contact);
  const details = [guideStrings.forContact(contact.nickname)];
  if (notApplicableCount > 0) details.push(guideStrings.notApplicableCount(notApplicableCount));
  return (
    <>
      <OptionalContactSwitcher contact={contact} />
      <ReadOnlyNotice contact={contact} />
      <RowGroup>
        <ListRow
          title={guideStrings.summary(doneCount, totalCount)}
          subtitle={details.join(' · ')}
          leading={
            <ProgressRing
              progress={totalCount > 0 ? doneCount / totalCount : 0}
              label={String(doneCount)}
              tone="success"
            />
          }
        />
      </RowGroup>
    </>
  );
}
