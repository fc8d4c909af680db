import { getGuideStatus, getGuideSummary, setGuideStatus } from '@/lib/guideProgress';
import { GUIDES, searchGuides } from '@/lib/guides';
import { getCurrentWeek } from '@/lib/weeklyNotes';

import { buildContact, getTimestampDaysAgo, NOW } from '../support/builders';

function buildContactWithStatuses(statuses) {
  return Object.entries(statuses).reduce(
    (contact, [platformId, status]) => setGuideStatus(contact, platformId, status, NOW),
    buildContact(),
  );
}

describe('guide progress', () => {
  test('a guide without an entry is not started', () => {
    expect(getGuideStatus(buildContact(), 'instagram')).toBe('notStarted');
  });

  test('a second status replaces the first', () => {
    const contact = buildContactWithStatuses({ instagram: 'done' });
    expect(setGuideStatus(contact, 'instagram', 'na', NOW).guideProgress).toEqual([
      {
        contactId: 'j',
        platformId: 'instagram',
        status: 'na',
        updatedAt: '2027-01-11T12:00:00-05:00',
      },
    ]);
  });

  test('guides that are not applicable leave the total', () => {
    const contact = buildContactWithStatuses({ phone: 'done', tinder: 'na', hinge: 'na' });
    expect(getGuideSummary(contact)).toEqual({
      doneCount: 1,
      totalCount: GUIDES.length - 2,
      notApplicableCount: 2,
    });
  });

  test('progress for an unknown platform is not counted', () => {
    expect(getGuideSummary(buildContactWithStatuses({ pager: 'done' })).doneCount).toBe(0);
  });
});

describe('searchGuides', () => {
  test.each([
    ['a name in any case', ' WHATS ', ['whatsapp']],
    ['a keyword', 'sms', ['messages']],
    ['a group title', 'dating', ['tinder', 'bumble', 'hinge']],
  ])('matches %s', (_description, query, expectedIds) => {
    expect(searchGuides(query).flatMap(({ guides }) => guides.map(({ id }) => id))).toEqual(
      expectedIds,
    );
  });

  test('an empty query returns every guide', () => {
    expect(searchGuides('').flatMap(({ guides }) => guides)).toHaveLength(GUIDES.length);
  });

  test('a query without a match returns no group', () => {
    expect(searchGuides('.*')).toEqual([]);
  });
});

describe('getCurrentWeek', () => {
  test.each([
    [-1, 1],
    [0, 1],
    [6.99, 1],
    [7, 2],
    [84, 13],
    [89.99, 13],
    [90, undefined],
  ])('%d elapsed days give week %s', (dayCount, expectedWeek) => {
    expect(getCurrentWeek(getTimestampDaysAgo(dayCount), NOW)).toBe(expectedWeek);
  });
});
