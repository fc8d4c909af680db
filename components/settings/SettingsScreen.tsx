import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Footnote } from '@/components/ui/Footnote';
import { Header } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { commonStrings } from '@/constants/strings/common';
import { contactStrings } from '@/constants/strings/contacts';
import { settingsStrings as strings } from '@/constants/strings/settings';
import { openPremiumRoute, useIsFeatureAvailable } from '@/hooks/usePremium';
import { useRunAction } from '@/hooks/useRunAction';
import { useSetting } from '@/hooks/useSetting';
import { useStores } from '@/hooks/useStores';
import { THEME_PREFERENCES } from '@/lib/schemas/settings';

import { DeleteAllRow } from './DeleteAllRow';
import { LockRow } from './LockRow';
import { QuickExitRow } from './QuickExitRow';
import { SubscriptionRows } from './SubscriptionRows';

export function SettingsScreen(): ReactElement {
  const { settings } = useStores();
  const runAction = useRunAction();
  const canExport = useIsFeatureAvailable('export');
  return (
    <Screen header={<Header title={commonStrings.settings} />}>
      <SectionHeading title={strings.privacyHeading} />
      <RowGroup>
        <LockRow />
        <QuickExitRow />
        <ListRow
          icon="eye-off-outline"
          tone="script"
          title={strings.privacy}
          onPress={() => router.push('/privacy')}
        />
      </RowGroup>

      <SectionHeading title={strings.appearanceHeading} />
      <SegmentedControl
        label={strings.theme}
        options={THEME_PREFERENCES}
        optionLabels={strings.themes}
        value={useSetting('theme')}
        onChange={(theme) => runAction(() => settings.update({ theme }))}
      />
      <RowGroup>
        <SwitchRow
          icon="radio-outline"
          tone="success"
          title={strings.haptics}
          value={useSetting('hapticsEnabled')}
          onChange={(hapticsEnabled) => runAction(() => settings.update({ hapticsEnabled }))}
        />
      </RowGroup>

      <SectionHeading title={strings.recordHeading} />
      <RowGroup>
        <ListRow
          icon="people-outline"
          tone="urge"
          title={contactStrings.list.title}
          onPress={() => router.push('/contacts')}
        />
        <ListRow
          icon="share-outline"
          tone="success"
          title={strings.export}
          subtitle={strings.exportHint}
          isLocked={!canExport}
          onPress={() => openPremiumRoute('/export', canExport)}
        />
        <ListRow
          icon="folder-open-outline"
          title={strings.restore}
          onPress={() => router.push('/restore')}
        />
        <DeleteAllRow />
      </RowGroup>

      <SectionHeading title={strings.subscriptionHeading} />
      <SubscriptionRows />

      <SectionHeading title={strings.aboutHeading} />
      <RowGroup>
        <ListRow
          icon="shield-checkmark-outline"
          title={commonStrings.safety}
          subtitle={strings.safetyHint}
          onPress={() => router.push('/safety')}
        />
      </RowGroup>
      <Footnote text={commonStrings.disclaimer} />
      <Footnote isCentered text={strings.version(Constants.expoConfig?.version ?? '')} />
    </Screen>
  );
}
