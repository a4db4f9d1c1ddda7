import { webcrypto } from 'node:crypto';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { describe, expect, it } from 'vitest';
import { APPLE_ROOT_CERTIFICATE } from './apple-root-certificate';
import { verifyCertificateChain } from './certificate-chain';
import appleCertificates from './fixtures/apple-certificates.json';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ASN1_NULL = new Uint8Array([5, 0]);
const SIGNED_AT_MS = Date.parse('2026-06-01');

async function createCertificate({ subject, issuer, isAuthority, oid = '1.2.3.4' }) {
  const keys = await webcrypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create(
    {
      subject,
      issuer: issuer?.subject ?? subject,
      notBefore: new Date('2026-01-01'),
      notAfter: new Date('2027-01-01'),
      signingAlgorithm: ALGORITHM,
      publicKey: keys.publicKey,
      signingKey: (issuer?.keys ?? keys).privateKey,
      extensions: [
        new BasicConstraintsExtension(isAuthority),
        new Extension(oid, false, ASN1_NULL),
      ],
    },
    webcrypto,
  );
  return { subject, keys, base64: certificate.toString('base64') };
}

/** A valid chain with new keys, unless `overrides` breaks it. */
async function createChain(overrides = {}) {
  const root = await createCertificate({ subject: 'CN=Root', isAuthority: true });
  const intermediate = await createCertificate({
    subject: 'CN=Intermediate',
    issuer: root,
    isAuthority: true,
    oid: '1.2.840.113635.100.6.2.1',
    ...overrides.intermediate,
  });
  const leaf = await createCertificate({
    subject: 'CN=Leaf',
    issuer: intermediate,
    isAuthority: false,
    oid: '1.2.840.113635.100.6.11.1',
    ...overrides.leaf,
  });
  return { root: root.base64, intermediate: intermediate.base64, leaf: leaf.base64 };
}

describe('Apple’s production chain', () => {
  const chain = { ...appleCertificates, root: APPLE_ROOT_CERTIFICATE };

  it('is accepted under the deployed root', () => {
    expect(verifyCertificateChain(chain, SIGNED_AT_MS).subject).toContain('Receipt Signing');
  });

  it.each(['2025-09-19', '2027-10-14'])('is rejected on %s, outside its validity', (date) => {
    expect(() => verifyCertificateChain(chain, Date.parse(date))).toThrow('is not valid at');
  });
});

describe('a generated chain', () => {
  it('is accepted under its own root', async () => {
    expect(verifyCertificateChain(await createChain(), SIGNED_AT_MS).subject).toBe('CN=Leaf');
  });

  it.each([
    ['root', 'CN=Intermediate is not signed by CN=Root'],
    ['leaf', 'CN=Leaf is not signed by CN=Intermediate'],
  ])('is rejected with the %s of another chain that has the same names', async (part, expected) => {
    const chain = { ...(await createChain()), [part]: (await createChain())[part] };
    expect(() => verifyCertificateChain(chain, SIGNED_AT_MS)).toThrow(expected);
  });

  it.each([
    [{ leaf: { oid: '1.2.3.4' } }, 'CN=Leaf lacks extension'],
    [{ intermediate: { oid: '1.2.3.4' } }, 'CN=Intermediate lacks extension'],
    [{ intermediate: { isAuthority: false } }, 'CN=Intermediate is not a certificate authority'],
  ])('is rejected with %j', async (overrides, expected) => {
    const chain = await createChain(overrides);
    expect(() => verifyCertificateChain(chain, SIGNED_AT_MS)).toThrow(expected);
  });
});
