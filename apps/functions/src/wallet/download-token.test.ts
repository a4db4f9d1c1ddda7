import { describe, expect, it } from 'vitest';
import { createDownloadToken, readDownloadToken } from './download-token';

const CLAIMS = { userId: 'user-ivo', inviteLink: 'https://invite.example.com/#card=abc&v=1' };

describe('a download token', () => {
  it('is valid after 299 s', async () => {
    const token = await createDownloadToken(CLAIMS, 'secret', 0);
    expect(await readDownloadToken(token, 'secret', 299_000)).toEqual(CLAIMS);
  });

  it('expires after 300 s', async () => {
    const token = await createDownloadToken(CLAIMS, 'secret', 0);
    expect(await readDownloadToken(token, 'secret', 300_000)).toBeUndefined();
  });

  it('is rejected under another secret', async () => {
    const token = await createDownloadToken(CLAIMS, 'secret', 0);
    expect(await readDownloadToken(token, 'another secret', 0)).toBeUndefined();
  });

  it('shows neither the user id nor the link when decoded', async () => {
    const segments = (await createDownloadToken(CLAIMS, 'secret', 0)).split('.');
    const decodedText = segments.map((segment) => Buffer.from(segment, 'base64url')).join('');
    expect(decodedText).not.toMatch(/user-ivo|card=/);
  });
});
