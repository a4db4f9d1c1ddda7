import { Handshake, RefreshCw, Unlink } from 'lucide';
import { getElement } from './dom';
import { createIcon } from './icons';

const NOTICES = {
  noCard: {
    icon: Handshake,
    title: 'Remember everyone you meet',
    message:
      'Wellmet swaps cards with the person next to you and helps you stay in touch. ' +
      'Expecting someone’s card? Ask them to send the whole link again.',
  },
  damaged: {
    icon: Unlink,
    title: 'This link is damaged',
    message:
      'Part of it got lost on the way, so the card can’t be shown. ' +
      'Ask for the whole link again, or scan their code.',
  },
  newerVersion: {
    icon: RefreshCw,
    title: 'This card is newer than this page',
    message: 'Reload in a few minutes, or open the link with the latest version of Wellmet.',
  },
};

export function renderNotice(noticeType: keyof typeof NOTICES): void {
  const { icon, title, message } = NOTICES[noticeType];
  getElement('notice-icon').replaceChildren(createIcon(icon));
  getElement('notice-title').textContent = title;
  getElement('notice-message').textContent = message;
}
