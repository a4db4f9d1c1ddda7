import { MAX_TAG_COUNT } from '../connections/tags';
import { PROFILE_LIMITS } from '../profile/profile-limits';
import { quoteValue } from './contact-file-result';

export interface ListLimit {
  maxCount: number;
  /** User text. */
  pluralName: string;
}

/** Address books hold more phones and emails than the user's own card does. */
export const LIST_LIMITS = {
  phones: { maxCount: 30, pluralName: 'phone numbers' },
  emails: { maxCount: 30, pluralName: 'email addresses' },
  links: { maxCount: PROFILE_LIMITS.linkCount, pluralName: 'links' },
  socials: { maxCount: PROFILE_LIMITS.socialCount, pluralName: 'social profiles' },
};

export const TAG_LIMIT: ListLimit = { maxCount: MAX_TAG_COUNT, pluralName: 'tags' };

export function describeExcess(text: string, { maxCount, pluralName }: ListLimit): string {
  return `${quoteValue(text)} is over the limit of ${maxCount} ${pluralName}.`;
}
