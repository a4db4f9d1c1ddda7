import {
  formatWebUrl,
  getEmailUrl,
  getPhoneUrl,
  getSocialNetwork,
  getSocialUrl,
  isWebUrl,
  type CardFields,
} from '@wellmet/core';
import Link from 'lucide-react-native/icons/link';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { getBrandIcon } from './brand-icons';
import type { Icon } from './icon';

/** One way to reach the person on a card. */
export interface CardEntry {
  kind: 'email' | 'phone' | 'social' | 'link';
  icon: Icon;
  label: string;
  text: string;
  /** Undefined when the entry cannot be opened safely. */
  url: string | undefined;
}

export function getCardEntries({
  emails = [],
  phones = [],
  socials,
  links,
}: CardFields): CardEntry[] {
  return [
    ...emails.map((email): CardEntry => ({
      kind: 'email',
      icon: Mail,
      label: 'Email',
      text: email,
      url: getEmailUrl(email),
    })),
    ...phones.map((phone): CardEntry => ({
      kind: 'phone',
      icon: Phone,
      label: 'Phone',
      text: phone,
      url: getPhoneUrl(phone),
    })),
    ...socials.map((social): CardEntry => ({
      kind: 'social',
      icon: getBrandIcon(social.network),
      label: getSocialNetwork(social.network)?.name ?? social.network,
      text: `@${social.handle}`,
      url: getSocialUrl(social),
    })),
    ...links.map((link): CardEntry => ({
      kind: 'link',
      icon: Link,
      label: link.label || 'Link',
      text: formatWebUrl(link.url),
      url: isWebUrl(link.url) ? link.url : undefined,
    })),
  ];
}
