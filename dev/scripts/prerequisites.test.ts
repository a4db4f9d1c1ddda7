import { once } from 'node:events';
import { createServer } from 'node:net';
import { afterEach, expect, it, onTestFinished, vi } from 'vitest';
import { assertEmulatorPrerequisites, assertPortFree, findChromium } from './prerequisites';

afterEach(() => vi.unstubAllEnvs());

it('names a busy port and the server that needs it', async () => {
  const server = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => server.close());
  await once(server, 'listening');
  const { port } = server.address();
  await expect(assertPortFree(port, 'Metro')).rejects.toThrow(
    `Port ${port} is in use, and Metro needs it`,
  );
});

it('names Java when it is missing', () => {
  vi.stubEnv('PATH', '');
  expect(assertEmulatorPrerequisites).toThrow('Java was not found');
});

it('names Chromium when it is missing', () => {
  vi.stubEnv('CHROMIUM_PATH', 'no-such-browser');
  expect(findChromium).toThrow('Chromium was not found');
});
