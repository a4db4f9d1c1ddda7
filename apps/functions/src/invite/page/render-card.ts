import { abbreviateName } from '@wellmet/core/src/profile/initials';
import type { CardFields } from '@wellmet/core/src/profile/profile';
import { formatCardVCard, getVCardFileName } from '@wellmet/core/src/sharing/card-vcard';
import { getContactMethods, type ContactMethod } from '@wellmet/core/src/sharing/contact-methods';
import { createInviteLink, INVITE_APP_URL } from '@wellmet/core/src/sharing/invite-link';
import { createElement, getElement } from './dom';
import { createMethodIcon } from './icons';

function createMethodRow(method: ContactMethod): HTMLElement {
  const content = [
    createElement('span', { class: 'badge' }, createMethodIcon(method)),
    createElement(
      'span',
      { class: 'method-text' },
      createElement('span', { class: 'caption muted' }, method.label),
      createElement('strong', {}, method.text),
    ),
  ];
  const row = method.url
    ? createElement('a', { class: 'method', href: method.url, rel: 'nofollow ugc' }, ...content)
    : createElement('div', { class: 'method' }, ...content);
  return createElement('li', {}, row);
}

function setVCardDownload(link: HTMLElement, card: CardFields) {
  URL.revokeObjectURL(link.getAttribute('href') ?? '');
  const file = new Blob([formatCardVCard(card)], { type: 'text/vcard;charset=utf-8' });
  link.setAttribute('href', URL.createObjectURL(file));
  link.setAttribute('download', getVCardFileName(card.displayName));
}

export function renderCard(card: CardFields): void {
  getElement('initials').textContent = abbreviateName(card.displayName);
  getElement('name').textContent = card.displayName;
  getElement('subtitle').textContent = [card.headline, card.company].filter(Boolean).join(' · ');
  getElement('message').textContent = card.message ?? '';
  getElement('methods').replaceChildren(...getContactMethods(card).map(createMethodRow));
  getElement('save-hint').textContent = '';
  setVCardDownload(getElement('save-contact'), card);
  // An app link to the page's own origin would stay in the browser, so this uses the app's scheme.
  getElement('open-app').setAttribute('href', createInviteLink(INVITE_APP_URL, card));
}
