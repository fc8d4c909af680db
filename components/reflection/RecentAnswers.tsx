import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { FEATURE_ICONS } from '@/components/premium/featureIcons';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { reflectionStrings } from '@/constants/strings/reflection';
import type { JournalEntry } from '@/lib/schemas/journalEntry';

import { AnswerRow } from './AnswerRow';

const RECENT_ANSWER_COUNT = 3;

export function RecentAnswers({ answers }: { answers: JournalEntry[] }): ReactElement {
  if (answers.length === 0) {
    return <EmptyState {...FEATURE_ICONS.reflection} {...reflectionStrings.empty} />;
  }
  return (
    <>
      <SectionHeading title={reflectionStrings.pastAnswers} />
      <RowGroup>
        {answers.slice(0, RECENT_ANSWER_COUNT).map((answer) => (
          <AnswerRow key={answer.id} answer={answer} />
        ))}
        {answers.length > RECENT_ANSWER_COUNT && (
          <ListRow
            title={reflectionStrings.seeAll(answers.length)}
            titleColor="accent"
            onPress={() => router.push('/reflection/answers')}
          />
        )}
      </RowGroup>
    </>
  );
}
