import { readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import type { Browser } from 'playwright-core';
import { launchChromium } from '../browser/chromium';
import { openPreview } from '../browser/open-preview';
import type { PhoneDriver } from '../browser/phone-driver';
import { registerCleanup, ROOT_DIRECTORY, runScript } from '../scripts/processes';
import { ensureServers } from '../scripts/servers';
import type { Scenario } from './scenario';

const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');
const PHONE_SIZES = [
  { sizeName: 'small', width: 320, height: 568 },
  { sizeName: 'large', width: 430, height: 932 },
];
const TRANSITION_WAIT_MS = 400;

async function runScenario(
  browser: Browser,
  scenarioName: string,
  { sizeName, ...size }: (typeof PHONE_SIZES)[number],
) {
  const { scenario }: { scenario: Scenario } = await import(
    path.join(SCENARIO_DIRECTORY, `${scenarioName}.ts`)
  );
  const outputDirectory = path.join(ROOT_DIRECTORY, 'screenshots', sizeName, scenarioName);
  rmSync(outputDirectory, { recursive: true, force: true });
  const preview = await openPreview(browser, { phoneCount: scenario.phoneCount, ...size });
  let screenshotCount = 0;

  function createScreenshotPath(name: string) {
    screenshotCount += 1;
    return path.join(outputDirectory, `${String(screenshotCount).padStart(2, '0')}-${name}.png`);
  }

  async function capture(phone: PhoneDriver, name: string) {
    await preview.page.waitForTimeout(TRANSITION_WAIT_MS);
    const frameElement = await phone.frame.frameElement();
    await frameElement.screenshot({ path: createScreenshotPath(name) });
  }

  async function captureWebPage(url: string, name: string) {
    const page = await browser.newPage({ viewport: size });
    await page.goto(url);
    await page.screenshot({ path: createScreenshotPath(name), fullPage: true });
    await page.close();
  }

  try {
    await scenario.run({ ...preview, capture, captureWebPage });
    if (preview.pageErrors[0]) throw preview.pageErrors[0];
    console.log(
      `${path.relative(ROOT_DIRECTORY, outputDirectory)}: ${screenshotCount} screenshots`,
    );
  } catch (error) {
    await preview.page.screenshot({ path: path.join(outputDirectory, 'failure.png') });
    console.error(
      `Scenario ${scenarioName} failed; see failure.png in ${outputDirectory}`,
      ...preview.pageErrors,
    );
    throw error;
  } finally {
    await preview.close();
  }
}

runScript(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { size: { type: 'string' } },
  });
  const scenarioNames = readdirSync(SCENARIO_DIRECTORY)
    .map((fileName) => path.parse(fileName).name)
    .filter((name) => name.startsWith(positionals[0] ?? ''));
  const sizes = PHONE_SIZES.filter(({ sizeName }) => sizeName === (values.size ?? sizeName));

  await ensureServers();
  const browser = await launchChromium();
  registerCleanup(() => browser.close());
  for (const scenarioName of scenarioNames) {
    for (const size of sizes) await runScenario(browser, scenarioName, size);
  }
});
