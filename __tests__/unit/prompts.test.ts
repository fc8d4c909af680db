import content from '@/assets/content/prompts.json';
import {
  findPrompt,
  getReflectionPrompt,
  JOURNAL_PROMPTS,
  JOURNAL_TOPICS,
  REFLECTION_PROMPTS,
} from '@/lib/prompts';

const ALL_PROMPTS = [...JOURNAL_PROMPTS, ...REFLECTION_PROMPTS];

test('the content has a version', () => {
  expect(content.version).toBeGreaterThanOrEqual(1);
});

test.each(['journal', 'reflection'])('there are at least 30 %s prompts', (kind) => {
  expect(content[kind].length).toBeGreaterThanOrEqual(30);
});

test.each(['id', 'text'])('each %s is unique across both kinds', (field) => {
  expect(new Set(ALL_PROMPTS.map((prompt) => prompt[field])).size).toBe(ALL_PROMPTS.length);
});

test('each text is a short sentence with curly apostrophes', () => {
  expect(ALL_PROMPTS.filter(({ text }) => !/^[A-Z][^']{10,90}[.?]$/.test(text))).toEqual([]);
});

test('no text blames or diagnoses', () => {
  const bannedPattern = /relapse|failed|streak|narcissist|victim/i;
  expect(ALL_PROMPTS.filter(({ text }) => bannedPattern.test(text))).toEqual([]);
});

test('the journal prompts use exactly the listed topics', () => {
  expect(new Set(JOURNAL_PROMPTS.map(({ topic }) => topic))).toEqual(new Set(JOURNAL_TOPICS));
});

test('the unsent letter has the id that other screens link to', () => {
  expect(findPrompt('unsent-letter').text).toMatch(/never send/);
});

test('reflection prompts wrap around', () => {
  expect(getReflectionPrompt(REFLECTION_PROMPTS.length + 1)).toBe(REFLECTION_PROMPTS[1]);
});
