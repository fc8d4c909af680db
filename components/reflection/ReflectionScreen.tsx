import { useState, type ReactElement } from 'react';

import { useJournalEntries } from '@/hooks/useJournalEntries';
import { getReflectionPrompt } from '@/lib/prompts';
import { DAY_MS } from '@/lib/time';

import { RecentAnswers } from './RecentAnswers';
import { ReflectionForm } from './ReflectionForm';

/** Asks one question at a time. The first one moves on with every day and every saved answer. */
export function ReflectionScreen(): ReactElement {
  const answers = useJournalEntries('reflection');
  const [promptIndex, setPromptIndex] = useState(
    () => Math.floor(Date.now() / DAY_MS) + answers.length,
  );
  const [savedCount, setSavedCount] = useState(0);
  return (
    <ReflectionForm
      // A form saves once, so each answer gets a new one.
      key={savedCount}
      prompt={getReflectionPrompt(promptIndex + savedCount)}
      onSkip={() => setPromptIndex(promptIndex + 1)}
      onSaved={() => setSavedCount(savedCount + 1)}
    >
      <RecentAnswers answers={answers} />
    </ReflectionForm>
  );
}
