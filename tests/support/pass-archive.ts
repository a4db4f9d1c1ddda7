import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { strFromU8, type Unzipped } from 'fflate';

export function readJsonEntry(files: Unzipped, fileName: string) {
  return JSON.parse(strFromU8(files[fileName]));
}

/** Checks with `openssl` that `signature` signs manifest.json and chains to `rootCertificate`. */
export function isPassSignatureValid(files: Unzipped, rootCertificate: string): boolean {
  const directory = mkdtempSync(path.join(tmpdir(), 'wellmet-pass-'));
  try {
    writeFileSync(path.join(directory, 'signature'), files.signature);
    writeFileSync(path.join(directory, 'manifest.json'), files['manifest.json']);
    writeFileSync(path.join(directory, 'root.pem'), rootCertificate);
    const args =
      'smime -verify -binary -inform DER -in signature -content manifest.json -CAfile root.pem';
    const { status, error } = spawnSync('openssl', args.split(' '), { cwd: directory });
    if (error) throw new Error('openssl was not found on PATH; see README.md', { cause: error });
    return status === 0;
  } finally {
    rmSync(directory, { recursive: true });
  }
}
