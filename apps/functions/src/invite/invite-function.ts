import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { onRequest, type Request, type Response } from 'firebase-functions/https';
import { PUBLIC_FUNCTION_OPTIONS } from '../common/public-function';
import { createAndroidAssetLinks, createAppleAssociation } from './app-links';
import type { InviteSettings } from './invite-settings';
import { renderPageHtml } from './page-html';

/** Written beside the server bundle by scripts/bundle-functions.ts. */
const PAGE_DIRECTORY = path.join(__dirname, 'invite-page');
const ASSET_PATH_PATTERN = /^\/[\w-]+\.(png|woff2)$/;

function hashSource(source: string): string {
  return `'sha256-${createHash('sha256').update(source).digest('base64')}'`;
}

/** The script and the stylesheet are inline, so that the card shows after one round trip. */
function buildPage(settings: InviteSettings) {
  const script = readFileSync(path.join(PAGE_DIRECTORY, 'main.js'), 'utf8');
  const stylesheet = readFileSync(path.join(PAGE_DIRECTORY, 'main.css'), 'utf8');
  const html = renderPageHtml(settings, script, stylesheet);
  const contentSecurityPolicy = [
    "default-src 'none'",
    `script-src ${hashSource(script)}`,
    `style-src ${hashSource(stylesheet)}`,
    "font-src 'self'",
    "img-src 'self'",
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
    "require-trusted-types-for 'script'",
  ].join('; ');
  return { html, gzippedHtml: gzipSync(html, { level: 9 }), contentSecurityPolicy };
}

function sendPage(request: Request, response: Response, page: ReturnType<typeof buildPage>) {
  response.type('html').vary('Accept-Encoding').set({
    'Cache-Control': 'public, max-age=300',
    'Content-Security-Policy': page.contentSecurityPolicy,
    'Referrer-Policy': 'no-referrer',
    'X-DNS-Prefetch-Control': 'off',
  });
  if (request.acceptsEncodings('gzip')) {
    response.set('Content-Encoding', 'gzip').send(page.gzippedHtml);
  } else {
    response.send(page.html);
  }
}

/** `readSettings` is called per request, because parameters have no value at deploy time. */
export function createInviteFunction(readSettings: () => InviteSettings) {
  let page: ReturnType<typeof buildPage> | undefined;

  return onRequest(PUBLIC_FUNCTION_OPTIONS, (request, response) => {
    response.set('X-Content-Type-Options', 'nosniff');
    if (request.method !== 'GET' && request.method !== 'HEAD') {
      response.set('Allow', 'GET, HEAD').sendStatus(405);
    } else if (request.path === '/') {
      page ??= buildPage(readSettings());
      sendPage(request, response, page);
    } else if (request.path === '/.well-known/apple-app-site-association') {
      response.json(createAppleAssociation(readSettings()));
    } else if (request.path === '/.well-known/assetlinks.json') {
      response.json(createAndroidAssetLinks(readSettings()));
    } else if (ASSET_PATH_PATTERN.test(request.path)) {
      response.sendFile(request.path, { root: PAGE_DIRECTORY, maxAge: '7d' }, (error) => {
        if (error && !response.headersSent) response.sendStatus(404);
      });
    } else {
      response.sendStatus(404);
    }
  });
}
