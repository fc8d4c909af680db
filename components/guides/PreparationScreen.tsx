import { Fragment, type ReactElement } from 'react';

import { SafetyButton } from '@/components/safety/SafetyButton';
import { Footnote } from '@/components/ui/Footnote';
import { Header } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { commonStrings } from '@/constants/strings/common';
import { preparationStrings } from '@/constants/strings/preparation';
import { useHaptics } from '@/hooks/useHaptics';
import { useRunAction } from '@/hooks/useRunAction';
import { useSetting } from '@/hooks/useSetting';
import { useStores } from '@/hooks/useStores';
import {
  PREPARATION_SECTIONS,
  togglePreparationItem,
  type PreparationItem,
} from '@/lib/preparation';

import { CheckMark } from './CheckMark';

/** Also opens before onboarding, when Safety is the only route that it can link to. */
export function PreparationScreen(): ReactElement {
  return (
    <Screen
      header={
        <Header title={preparationStrings.title}>
          <SafetyButton />
        </Header>
      }
    >
      <Notice icon="warning-outline" tone="urge" {...preparationStrings.danger} />
      <Footnote text={preparationStrings.pace} />
      {PREPARATION_SECTIONS.map(({ title, items }) => (
        <Fragment key={title}>
          <SectionHeading title={title} />
          <RowGroup>
            {items.map((item) => (
              <PreparationRow key={item.id} item={item} />
            ))}
          </RowGroup>
        </Fragment>
      ))}
      <Footnote text={commonStrings.disclaimer} />
    </Screen>
  );
}

function PreparationRow({ item }: { item: PreparationItem }): ReactElement {
  const { settings } = useStores();
  const runAction = useRunAction();
  const playHaptic = useHaptics();
  const isChecked = useSetting('checkedPreparationIds').includes(item.id);

  function toggleItem(): void {
    playHaptic('selection');
    void runAction(() =>
      settings.update(({ checkedPreparationIds }) => ({
        checkedPreparationIds: togglePreparationItem(checkedPreparationIds, item.id),
      })),
    );
  }

  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      title={item.title}
      subtitle={item.detail}
      trailing={<CheckMark status={isChecked ? 'done' : 'notStarted'} />}
      onPress={toggleItem}
    />
  );
}
