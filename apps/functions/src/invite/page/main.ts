// The browser script of the invite page. It imports core by file path to keep the bundle small.
import { getCardTheme } from '@wellmet/core/src/profile/card-themes';
import { parseInviteLink } from '@wellmet/core/src/sharing/invite-link';
import { getElement } from './dom';
import { renderCard } from './render-card';
import { renderNotice } from './render-notice';
import './page.css';

function applyTheme(themeId: string | undefined) {
  const { base, accent } = getCardTheme(themeId);
  const { style } = document.documentElement;
  style.setProperty('--base', base);
  style.setProperty('--accent', accent);
  style.setProperty('--accent-40', `${accent}66`);
  getElement('theme-color').setAttribute('content', base);
}

function renderPage() {
  const invite = parseInviteLink(location.href);
  const card = invite?.type === 'card' ? invite.card : undefined;
  if (invite?.type === 'card') renderCard(invite.card);
  else renderNotice(invite?.type ?? 'noCard');

  applyTheme(card?.themeId);
  document.title = card ? `${card.displayName} · Wellmet` : 'Wellmet';
  getElement('invite').hidden = !card;
  getElement('install-hint').hidden = !card;
  getElement('notice').hidden = Boolean(card);
}

/** Neither platform saves a downloaded vCard until the user takes a second step. */
function showSaveHint() {
  getElement('save-hint').textContent = /iPhone|iPad/.test(navigator.userAgent)
    ? 'To finish, scroll down the contact and tap Create New Contact.'
    : 'To finish, open the downloaded file.';
}

getElement('save-contact').addEventListener('click', showSaveHint);
// Opening a second link in the same tab changes only the fragment.
window.addEventListener('hashchange', renderPage);
renderPage();
