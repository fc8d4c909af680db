import type { ReactElement } from 'react';

import { FEATURE_ICONS } from '@/components/premium/featureIcons';
import { LockedScreen } from '@/components/premium/PremiumGate';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { RowGroupItem } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenList } from '@/components/ui/ScreenList';
import { commonStrings } from '@/constants/strings/common';
import { reflectionStrings } from '@/constants/strings/reflection';
import { SPACING } from '@/constants/theme';
import { navigateBack } from '@/hooks/navigation';
import { useJournalEntries } from '@/hooks/useJournalEntries';
import { openPaywall, useIsFeatureAvailable } from '@/hooks/usePremium';

import { AnswerRow } from './AnswerRow';

/** Every past answer. It needs no subscription while there is one to show. */
export function AnswersScreen(): ReactElement {
  const answers = useJournalEntries('reflection');
  const canAnswer = useIsFeatureAvailable('reflection');
  if (!canAnswer && answers.length === 0) return <LockedScreen feature="reflection" />;

  const lapseNotice = (
    <Notice icon="eye-outline" message={reflectionStrings.lapsed}>
      <Button label={commonStrings.seePremium} isSmall onPress={() => openPaywall()} />
    </Notice>
  );

  return (
    <Screen header={<Header title={reflectionStrings.pastAnswers} />} isScrollable={false}>
      <ScreenList
        data={answers}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === answers.length - 1}>
            <AnswerRow answer={item} />
          </RowGroupItem>
        )}
        ListHeaderComponent={canAnswer ? undefined : lapseNotice}
        ListHeaderComponentStyle={{ marginBottom: SPACING.md }}
        ListEmptyComponent={
          <EmptyState {...FEATURE_ICONS.reflection} {...reflectionStrings.empty}>
            <Button label={reflectionStrings.answerQuestion} onPress={navigateBack} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
