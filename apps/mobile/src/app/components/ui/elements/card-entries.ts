import { getContactMethods, type CardFields, type ContactMethod } from '@wellmet/core';
import Link from 'lucide-react-native/icons/link';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { getBrandIcon } from './brand-icons';
import type { Icon } from './icon';

const KIND_ICONS = { email: Mail, phone: Phone, social: Link, link: Link };

export interface CardEntry extends ContactMethod {
  icon: Icon;
}

export function getCardEntries(card: CardFields): CardEntry[] {
  return getContactMethods(card).map((method) => ({
    ...method,
    icon: method.networkId ? getBrandIcon(method.networkId) : KIND_ICONS[method.kind],
  }));
}
