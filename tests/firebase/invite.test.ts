import { getFunctionUrl } from '@wellmet/dev/emulators/emulator-config';
import appConfig from '@wellmet/mobile/app.json';
import { describe, expect, it } from 'vitest';

const PAGE_URL = `${getFunctionUrl('invite')}/`;

describe('the invite function', () => {
  it('allows only its own inline script and style', async () => {
    const policy = (await fetch(PAGE_URL)).headers.get('Content-Security-Policy');
    expect(policy).toMatch(
      /^default-src 'none'; script-src 'sha256-[^' ]+'; style-src 'sha256-[^' ]+';/,
    );
  });

  it('associates invite links with the iOS app', async () => {
    const response = await fetch(`${PAGE_URL}.well-known/apple-app-site-association`);
    expect(response.headers.get('Content-Type')).toContain('application/json');
    expect((await response.json()).applinks.details).toEqual([
      {
        appIDs: [`TESTTEAM00.${appConfig.expo.ios.bundleIdentifier}`],
        components: [{ '/': '/', '#': 'card=*' }],
      },
    ]);
  });

  it('associates invite links with the Android app', async () => {
    const response = await fetch(`${PAGE_URL}.well-known/assetlinks.json`);
    expect(await response.json()).toMatchObject([
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: { package_name: appConfig.expo.android.package },
      },
    ]);
  });

  it('serves the logo that link previews and Google Wallet load', async () => {
    expect((await fetch(`${PAGE_URL}logo.png`)).headers.get('Content-Type')).toBe('image/png');
  });

  it.each(['missing.png', 'main.js', 'a/b'])('returns 404 for /%s', async (path) => {
    expect((await fetch(PAGE_URL + path)).status).toBe(404);
  });

  it('returns 405 for POST', async () => {
    expect((await fetch(PAGE_URL, { method: 'POST' })).status).toBe(405);
  });
});
