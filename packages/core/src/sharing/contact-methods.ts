import { getEmailUrl, getPhoneUrl } from '../profile/contact-fields';
import type { CardFields, Link } from '../profile/profile';
import {
  getSocialNetwork,
  getSocialUrl,
  parseSocialUrl,
  type Social,
} from '../profile/social-networks';
import { formatWebUrl, isWebUrl } from '../profile/web-url';

/** One way to reach the person on a card, as the app, the invite page and the pass show it. */
export interface ContactMethod {
  kind: 'email' | 'phone' | 'social' | 'link';
  /** Set for a social handle, and for a link to a profile on a known network. */
  networkId?: string;
  label: string;
  text: string;
  /** Undefined when the entry cannot be opened safely. */
  url: string | undefined;
}

export function describeEmail(email: string): ContactMethod {
  return { kind: 'email', label: 'Email', text: email, url: getEmailUrl(email) };
}

export function describePhone(phone: string): ContactMethod {
  return { kind: 'phone', label: 'Phone', text: phone, url: getPhoneUrl(phone) };
}

export function describeSocial(social: Social): ContactMethod {
  return {
    kind: 'social',
    networkId: social.network,
    label: getSocialNetwork(social.network)?.name ?? social.network,
    text: `@${social.handle}`,
    url: getSocialUrl(social),
  };
}

export function describeLink({ label, url }: Link): ContactMethod {
  const network = getSocialNetwork(parseSocialUrl(url)?.network ?? '');
  return {
    kind: 'link',
    networkId: network?.id,
    label: label || (network?.name ?? 'Link'),
    text: formatWebUrl(url),
    url: isWebUrl(url) ? url : undefined,
  };
}

export function getContactMethods({
  emails = [],
  phones = [],
  socials,
  links,
}: CardFields): ContactMethod[] {
  return [
    ...emails.map(describeEmail),
    ...phones.map(describePhone),
    ...socials.map(describeSocial),
    ...links.map(describeLink),
  ];
}
