import { readFileSync } from 'node:fs';
import { createInviteLink, parseInviteLink } from '@wellmet/core';
import { launchChromium } from '@wellmet/dev/browser/chromium';
import { getFunctionUrl } from '@wellmet/dev/emulators/emulator-config';
import { SHORT_CARD } from '@wellmet/dev/sample-data/sample-cards';
import axe from 'axe-core';
import ICAL from 'ical.js';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { runBenchmark } from '../../bench/servers/invite.bench';

const PAGE_URL = `${getFunctionUrl('invite')}/`;
const CARD_URL = createInviteLink(PAGE_URL, SHORT_CARD);
const DAMAGED_URL = CARD_URL.slice(0, -40);
let browser;

beforeAll(async () => {
  browser = await launchChromium();
});
afterAll(() => browser.close());

async function openPage(url: string) {
  const page = await browser.newPage({ viewport: { width: 320, height: 568 } });
  onTestFinished(() => page.close());
  const requestUrls: string[] = [];
  const consoleMessages: string[] = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  page.on('console', (message) => consoleMessages.push(message.text()));
  page.on('pageerror', (error) => consoleMessages.push(error.message));
  await page.goto(url, { timeout: 120_000 });
  await page.evaluate('document.fonts.ready');
  return { page, requestUrls, consoleMessages };
}

const readHeading = (page) => page.getByRole('heading', { level: 1 }).textContent();
const readHref = (page, name) => page.getByRole('link', { name }).getAttribute('href');

describe('the invite page', () => {
  it('shows the card', async () => {
    const { page } = await openPage(CARD_URL);
    expect(await readHeading(page)).toBe('Ivo Tarn');
    expect(await page.getByText('Cartographer · Fjord Maps').isVisible()).toBe(true);
    expect(await readHref(page, 'Phone')).toBe('tel:+14155550132');
    expect(await readHref(page, 'LinkedIn')).toBe('https://www.linkedin.com/in/ivo-tarn');
  });

  it('takes the theme of the card', async () => {
    const { page } = await openPage(CARD_URL);
    expect(await page.evaluate('getComputedStyle(document.documentElement).backgroundColor')).toBe(
      'rgb(12, 20, 56)',
    );
  });

  it('downloads the card as a vCard', async () => {
    const { page } = await openPage(CARD_URL);
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      page.getByText('Save contact').click(),
    ]);
    const vCard = new ICAL.Component(ICAL.parse(readFileSync(await download.path(), 'utf8')));
    expect(download.suggestedFilename()).toBe('Ivo Tarn.vcf');
    expect(['fn', 'email', 'note'].map((name) => vCard.getFirstPropertyValue(name))).toEqual([
      'Ivo Tarn',
      'ivo@example.com',
      'Ask me about glaciers.',
    ]);
  });

  it('passes the card to the installed app', async () => {
    const appUrl = await readHref((await openPage(CARD_URL)).page, 'Open in Wellmet');
    expect(appUrl).toMatch(/^wellmet:\/\/invite#/);
    expect(parseInviteLink(appUrl)).toEqual({ type: 'card', card: SHORT_CARD });
  });

  it('links to both stores', async () => {
    const { page } = await openPage(CARD_URL);
    expect(await readHref(page, 'App Store')).toBe('https://apps.apple.com/app/id0000000000');
    expect(await readHref(page, 'Google Play')).toBe(
      'https://play.google.com/store/apps/details?id=app.wellmet',
    );
  });

  it('shows markup in a card as text', async () => {
    const markup = '<img src=x onerror=alert(1)></h1><b>';
    const links = [{ label: markup, url: 'https://example.com/"><b>' }];
    const { page } = await openPage(
      createInviteLink(PAGE_URL, { ...SHORT_CARD, displayName: markup, message: markup, links }),
    );
    expect(await readHeading(page)).toBe(markup);
    expect(await page.locator('img, b').count()).toBe(0);
  });

  it('requests only its own files, with no card data in their URLs', async () => {
    const { requestUrls } = await openPage(CARD_URL);
    const paths = requestUrls.map((url) => url.replace(PAGE_URL, '/'));
    expect(paths.filter((path) => !/^\/(favicon\.png|sora-[\w-]+\.woff2)$/.test(path))).toEqual([
      '/',
    ]);
  });

  it('logs no error or policy violation', async () => {
    expect((await openPage(CARD_URL)).consoleMessages).toEqual([]);
  });

  it.each([
    ['This link is damaged', DAMAGED_URL],
    ['This card is newer than this page', CARD_URL.replace('&v=1', '&v=2')],
    ['Remember everyone you meet', PAGE_URL],
  ])('says "%s" and offers no download', async (expected, url) => {
    const { page } = await openPage(url);
    expect(await readHeading(page)).toBe(expected);
    expect(await page.getByText('Save contact').isVisible()).toBe(false);
  });

  it('shows a second link opened in the same tab', async () => {
    const { page } = await openPage(DAMAGED_URL);
    await page.goto(CARD_URL);
    await page.getByText('Save contact').waitFor();
    expect(await readHeading(page)).toBe('Ivo Tarn');
  });

  it('fits a 50-character name at 200% text size in 320 px', async () => {
    const { page } = await openPage(
      createInviteLink(PAGE_URL, { ...SHORT_CARD, displayName: 'W'.repeat(50) }),
    );
    await page.evaluate('document.documentElement.style.fontSize = "200%"');
    expect(await page.evaluate('document.documentElement.scrollWidth')).toBe(320);
  });

  it.each([
    ['a card', CARD_URL],
    ['a damaged link', DAMAGED_URL],
  ])('has no axe-core violation with %s', async (_description, url) => {
    const { page } = await openPage(url);
    await page.evaluate(axe.source);
    expect((await page.evaluate('axe.run()')).violations).toEqual([]);
  });

  it('transfers at most 60,000 bytes', async () => {
    const { value } = (await runBenchmark()).find(({ name }) => name === 'invite.pageBytes');
    expect(value).toBeLessThanOrEqual(60_000);
  });
});
