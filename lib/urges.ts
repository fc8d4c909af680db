import type { Contact } from './schemas/contact';
import type { UrgeInput } from './schemas/urge';
import { toInstant } from './time';

/** An urge at exactly `startAt` is excluded: it is the one that the latest reset recorded. */
function isContactInCurrentPeriod(urge: UrgeInput, contact: Contact): boolean {
  return urge.contacted && toInstant(urge.occurredAt) > toInstant(contact.startAt);
}

/** Whether saving `urge` offers a reset. An edit does not repeat the offer for `previousUrge`. */
export function shouldOfferReset(
  contact: Contact,
  urge: UrgeInput,
  previousUrge?: UrgeInput,
): boolean {
  const wasOffered = previousUrge !== undefined && isContactInCurrentPeriod(previousUrge, contact);
  return !wasOffered && isContactInCurrentPeriod(urge, contact);
}
