import type { IconDefinition } from '@fortawesome/free-brands-svg-icons';
import { faApple } from '@fortawesome/free-brands-svg-icons/faApple';
import { faGooglePlay } from '@fortawesome/free-brands-svg-icons/faGooglePlay';
import { DEFAULT_CARD_THEME, LOGO_GEOMETRY } from '@wellmet/core';
import { APP_ID, type InviteSettings } from './invite-settings';

function renderLogo(): string {
  const { viewBox, strokeWidth, leftFigure, rightFigure } = LOGO_GEOMETRY;
  return `<svg aria-hidden="true" viewBox="${viewBox}" fill="none" stroke-width="${strokeWidth}"
      stroke-linecap="round" stroke-linejoin="round">
    <path d="${rightFigure}" stroke="${DEFAULT_CARD_THEME.accent}"/>
    <path d="${leftFigure}" stroke="currentColor"/>
  </svg>`;
}

function renderStoreLink(name: string, url: string, { icon }: IconDefinition): string {
  const [width, height, , , pathData] = icon;
  return `<a class="button" href="${encodeURI(url)}">
    <svg aria-hidden="true" viewBox="0 0 ${width} ${height}" fill="currentColor"><path d="${String(pathData)}"/></svg>
    ${name}
  </a>`;
}

/** The same document for every visitor. `script` fills it in from the URL's fragment. */
export function renderPageHtml(
  settings: InviteSettings,
  script: string,
  stylesheet: string,
): string {
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
  <meta name="theme-color" content="${DEFAULT_CARD_THEME.base}" id="theme-color">
  <meta name="robots" content="noindex">
  <meta property="og:title" content="A contact card for you">
  <meta property="og:description" content="Open it to save the contact. No app needed.">
  <meta property="og:site_name" content="Wellmet">
  <meta property="og:image" content="${new URL('logo.png', settings.invitePageUrl).href}">
  <title>Wellmet</title>
  <link rel="icon" href="favicon.png">
  <style>${stylesheet}</style>
</head>
<body>
  <header>${renderLogo()} Wellmet</header>
  <main>
    <div id="invite" class="stack" hidden>
      <article>
        <div id="initials" class="avatar" aria-hidden="true"></div>
        <div class="card">
          <h1 id="name" dir="auto"></h1>
          <p id="subtitle" class="muted" dir="auto"></p>
          <p id="message" class="message" dir="auto"></p>
          <ul id="methods" class="methods"></ul>
        </div>
      </article>
      <div class="save">
        <p id="save-hint" class="save-hint" role="status"></p>
        <a id="save-contact" class="button primary">Save contact</a>
      </div>
      <a id="open-app" class="button">Open in Wellmet</a>
    </div>
    <section id="notice" class="notice" hidden>
      <div id="notice-icon" class="badge"></div>
      <h1 id="notice-title"></h1>
      <p id="notice-message" class="muted"></p>
    </section>
    <noscript>
      <section class="notice">
        <h1>Turn on JavaScript to see this card</h1>
        <p class="muted">The card is inside the link, so only your browser can open it.</p>
      </section>
    </noscript>
  </main>
  <footer class="stack">
    <h2>Get a card of your own</h2>
    <p id="install-hint" class="muted" hidden>
      Install Wellmet, then open this link again to keep this card with your notes.
    </p>
    <div class="stores">
      ${renderStoreLink('App Store', `https://apps.apple.com/app/id${settings.appStoreId}`, faApple)}
      ${renderStoreLink('Google Play', `https://play.google.com/store/apps/details?id=${APP_ID}`, faGooglePlay)}
    </div>
    <p class="caption muted">
      A card travels inside its link. Wellmet doesn’t store or verify it, and this page has no
      cookies or tracking.
    </p>
  </footer>
  <script>${script}</script>
</body>
</html>`;
}
