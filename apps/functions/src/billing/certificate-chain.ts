import { X509Certificate } from 'node:crypto';
import { X509Certificate as ParsedCertificate } from '@peculiar/x509';

/** The root also issues developers' certificates; these extensions mark the App Store's own. */
const STORE_SIGNING_OID = '1.2.840.113635.100.6.11.1';
const STORE_INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';

/** Base64 DER certificates. */
interface CertificateChain {
  leaf: string;
  intermediate: string;
  root: string;
}

function parseCertificate(base64Der: string): X509Certificate {
  return new X509Certificate(Buffer.from(base64Der, 'base64'));
}

function assertIssuer(certificate: X509Certificate, issuer: X509Certificate) {
  if (!issuer.ca) throw new Error(`issuer ${issuer.subject} is not a certificate authority`);
  if (!certificate.checkIssued(issuer) || !certificate.verify(issuer.publicKey)) {
    throw new Error(`certificate ${certificate.subject} is not signed by ${issuer.subject}`);
  }
}

/** Node's X509Certificate does not expose extensions. */
function assertExtension(certificate: X509Certificate, oid: string) {
  if (!new ParsedCertificate(certificate.toString()).getExtension(oid)) {
    throw new Error(`certificate ${certificate.subject} lacks extension ${oid}`);
  }
}

function assertValidity({ subject, validFrom, validTo }: X509Certificate, signedAtMs: number) {
  const isValid = Date.parse(validFrom) <= signedAtMs && signedAtMs <= Date.parse(validTo);
  if (!isValid) throw new Error(`certificate ${subject} is not valid at signedAtMs ${signedAtMs}`);
}

/** Returns the leaf if `chain.root` authorised it to sign transactions at `signedAtMs`, or throws. */
export function verifyCertificateChain(
  chain: CertificateChain,
  signedAtMs: number,
): X509Certificate {
  const leaf = parseCertificate(chain.leaf);
  const intermediate = parseCertificate(chain.intermediate);
  const root = parseCertificate(chain.root);

  assertIssuer(intermediate, root);
  assertIssuer(leaf, intermediate);
  assertExtension(intermediate, STORE_INTERMEDIATE_OID);
  assertExtension(leaf, STORE_SIGNING_OID);
  for (const certificate of [leaf, intermediate, root]) assertValidity(certificate, signedAtMs);
  return leaf;
}
