import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { TabScreen } from '@/components/shell/TabScreen';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { breathingStrings } from '@/constants/strings/breathing';
import { toolkitStrings } from '@/constants/strings/toolkit';
import { openPremiumRoute, useIsFeatureAvailable } from '@/hooks/usePremium';
import { useStores } from '@/hooks/useStores';
import { PREMIUM_PATTERN_IDS } from '@/lib/breathing';
import type { PremiumFeature } from '@/lib/premium';

import { BreathingCard } from './BreathingCard';

const PATTERN_ICONS = { box: 'square-outline', longExhale: 'water-outline' } as const;

export function ToolkitScreen(): ReactElement {
  const hasReflections = useStore(useStores().journal, ({ records }) =>
    records.some(({ kind }) => kind === 'reflection'),
  );
  return (
    <TabScreen tab="toolkit">
      <BreathingCard />
      <RowGroup>
        <ListRow
          {...toolkitStrings.journal}
          icon="create-outline"
          onPress={() => router.push('/journal')}
        />
        <PremiumRow
          {...toolkitStrings.grounding}
          icon="hand-left-outline"
          tone="success"
          feature="grounding"
          path="/grounding"
        />
        <PremiumRow
          {...toolkitStrings.reflection}
          icon="sparkles-outline"
          tone="urge"
          feature="reflection"
          path="/reflection"
          hasFreeContent={hasReflections}
        />
      </RowGroup>
      <SectionHeading title={toolkitStrings.boundaries} />
      <RowGroup>
        <ListRow
          {...toolkitStrings.scripts}
          icon="chatbubble-ellipses-outline"
          tone="script"
          onPress={() => router.push('/scripts')}
        />
        <PremiumRow
          {...toolkitStrings.focusWindows}
          icon="moon-outline"
          feature="focusWindows"
          path="/focus-windows"
        />
      </RowGroup>
      <SectionHeading title={toolkitStrings.morePatterns} />
      <RowGroup>
        {PREMIUM_PATTERN_IDS.map((patternId) => (
          <PremiumRow
            key={patternId}
            title={breathingStrings.patterns[patternId].title}
            subtitle={breathingStrings.patterns[patternId].summary}
            icon={PATTERN_ICONS[patternId]}
            tone="success"
            feature="breathingPatterns"
            path={`/breathing?pattern=${patternId}`}
          />
        ))}
      </RowGroup>
    </TabScreen>
  );
}

interface PremiumRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone'> {
  feature: PremiumFeature;
  path: string;
  /** Opens `path` without `feature`, because it shows records that stay readable. */
  hasFreeContent?: boolean;
}

function PremiumRow(props: PremiumRowProps): ReactElement {
  const { feature, path, hasFreeContent = false, ...rowProps } = props;
  const canOpen = useIsFeatureAvailable(feature) || hasFreeContent;
  return (
    <ListRow {...rowProps} isLocked={!canOpen} onPress={() => openPremiumRoute(path, canOpen)} />
  );
}
