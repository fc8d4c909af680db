import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement } from 'react';

import { OptionalContactSwitcher } from '@/components/contacts/ContactSwitcher';
import { NoContactState } from '@/components/contacts/NoContactState';
import { InsightsView } from '@/components/insights/InsightsView';
import { MilestonesView } from '@/components/milestones/MilestonesView';
import { TabScreen } from '@/components/shell/TabScreen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { milestoneStrings } from '@/constants/strings/milestones';
import { useSelectedContact } from '@/hooks/useContacts';

const VIEWS = ['milestones', 'insights'] as const;

export function ProgressScreen(): ReactElement {
  const contact = useSelectedContact();
  const params = useLocalSearchParams<{ view?: string }>();
  const view = VIEWS.find((candidate) => candidate === params.view) ?? 'milestones';

  if (!contact) {
    return (
      <TabScreen tab="progress">
        <NoContactState />
      </TabScreen>
    );
  }
  return (
    <TabScreen
      tab="progress"
      isScrollable={false}
      subheader={
        <SegmentedControl
          label={milestoneStrings.segmentsLabel}
          options={VIEWS}
          optionLabels={milestoneStrings.segments}
          value={view}
          onChange={(nextView) => router.setParams({ view: nextView })}
        />
      }
    >
      <ScreenScrollView key={view}>
        <OptionalContactSwitcher contact={contact} />
        {view === 'insights' ? (
          <InsightsView contactId={contact.id} />
        ) : (
          <MilestonesView contact={contact} />
        )}
      </ScreenScrollView>
    </TabScreen>
  );
}
