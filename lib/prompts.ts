import content from '@/assets/content/prompts.json';

export interface Prompt {
  /** Entries store it, so it is never reused for another question. */
  id: string;
  text: string;
}

export const UNSENT_LETTER_PROMPT_ID = 'unsent-letter';

export const JOURNAL_TOPICS = ['urges', 'clarity', 'feelings', 'future', 'letters'] as const;

export const JOURNAL_PROMPTS: (Prompt & { topic: string })[] = content.journal;

export const REFLECTION_PROMPTS: Prompt[] = content.reflection;

const PROMPTS_BY_ID = new Map<string | undefined, Prompt>(
  [...JOURNAL_PROMPTS, ...REFLECTION_PROMPTS].map((prompt) => [prompt.id, prompt]),
);

/** Returns `undefined` for an id that this version of the content does not have. */
export function findPrompt(promptId: string | undefined): Prompt | undefined {
  return PROMPTS_BY_ID.get(promptId);
}

/** Returns the reflection prompt at `index`, which wraps around. */
export function getReflectionPrompt(index: number): Prompt {
  return REFLECTION_PROMPTS[index % REFLECTION_PROMPTS.length] as Prompt;
}
