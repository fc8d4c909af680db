import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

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
type ProgressView = (typeof VIEWS)[number];

/** Follows the `view` parameter. A press on the tab clears it, which keeps the last view. */
function useProgressView(): ProgressView {
  const params = useLocalSearchParams<{ view?: string }>();
  const [lastView, setLastView] = useState<ProgressView>('milestones');
  const view = VIEWS.find((candidate) => candidate === params.view) ?? lastView;
  if (view !== lastView) setLastView(view);
  return view;
}

export function ProgressScreen(): ReactElement {
  const contact = useSelectedContact();
  const view = useProgressView();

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
