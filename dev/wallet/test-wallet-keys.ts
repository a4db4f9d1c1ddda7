import { webcrypto } from 'node:crypto';
import {
  BasicConstraintsExtension,
  PemConverter,
  X509CertificateGenerator,
  type X509Certificate,
} from '@peculiar/x509';
import { DAY_MS } from '@wellmet/core';
import type {
  AppleCredentials,
  GoogleCredentials,
} from '@wellmet/functions/src/wallet/wallet-settings';

const RSA_ALGORITHM = {
  name: 'RSASSA-PKCS1-v1_5',
  hash: 'SHA-256',
  modulusLength: 2_048,
  publicExponent: new Uint8Array([1, 0, 1]),
};
const VALIDITY_MS = 3_650 * DAY_MS;
const cryptoProvider = webcrypto as Crypto;

export interface TestWalletKeys {
  /** Verifies a pass. No phone trusts it, so Wallet refuses these passes. */
  rootCertificate: string;
  apple: AppleCredentials;
  google: GoogleCredentials;
}

interface CertifiedKey {
  certificate: X509Certificate;
  privateKey: CryptoKey;
}

/** Without `issuer`, the certificate is self-signed. */
async function issueCertificate(
  commonName: string,
  { isAuthority, issuer }: { isAuthority: boolean; issuer?: CertifiedKey },
): Promise<CertifiedKey> {
  const { publicKey, privateKey } = await cryptoProvider.subtle.generateKey(RSA_ALGORITHM, true, [
    'sign',
    'verify',
  ]);
  const subject = `CN=${commonName}`;
  const certificate = await X509CertificateGenerator.create(
    {
      subject,
      issuer: issuer?.certificate.subject ?? subject,
      notBefore: new Date(Date.now() - DAY_MS),
      notAfter: new Date(Date.now() + VALIDITY_MS),
      publicKey,
      signingKey: issuer?.privateKey ?? privateKey,
      signingAlgorithm: RSA_ALGORITHM,
      extensions: [new BasicConstraintsExtension(isAuthority, undefined, true)],
    },
    cryptoProvider,
  );
  return { certificate, privateKey };
}

/** A certificate chain shaped like Apple's. Its signing key also stands in for Google's. */
export async function generateTestWalletKeys(): Promise<TestWalletKeys> {
  const root = await issueCertificate('Test Root', { isAuthority: true });
  const wwdr = await issueCertificate('Test WWDR', { isAuthority: true, issuer: root });
  const signer = await issueCertificate('Test Pass Signer', { isAuthority: false, issuer: wwdr });
  const signerKey = PemConverter.encode(
    await cryptoProvider.subtle.exportKey('pkcs8', signer.privateKey),
    PemConverter.PrivateKeyTag,
  );
  return {
    rootCertificate: root.certificate.toString('pem'),
    apple: {
      teamIdentifier: 'TESTTEAM00',
      passTypeIdentifier: 'pass.app.wellmet.test',
      wwdr: wwdr.certificate.toString('pem'),
      signerCert: signer.certificate.toString('pem'),
      signerKey,
    },
    google: {
      issuerId: '3388000000000000000',
      clientEmail: 'wallet-issuer@demo-wellmet.iam.gserviceaccount.com',
      privateKey: signerKey,
    },
  };
}
