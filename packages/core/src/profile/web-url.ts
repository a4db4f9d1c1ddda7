// Regular expressions, not `URL`: its implementations differ between Node, browsers and Hermes.
// The authority excludes "@" so that "https://bank.example@evil.example" cannot pose as a bank.
const WEB_URL_PATTERN = /^https?:\/\/([^\s/?#@:\\<>",;]+)(?::\d{1,5})?([/?#][^\s\p{Cc}]*)?$/iu;
const SCHEME_PATTERN = /^[a-z][a-z0-9+-]*:/i;
const DOMAIN_PATTERN = /^[^.]+(\.[^.]+)+$/;

export interface WebUrlParts {
  /** Lower case, without a leading "www.". */
  host: string;
  /** The path, query and fragment; empty when the URL has none. */
  resource: string;
}

export function parseWebUrl(url: string): WebUrlParts | undefined {
  const [, host, resource = ''] = WEB_URL_PATTERN.exec(url) ?? [];
  if (host === undefined) return undefined;
  return { host: host.toLowerCase().replace(/^www\./, ''), resource };
}

export function isWebUrl(url: string): boolean {
  return WEB_URL_PATTERN.test(url);
}

/** Adds "https://" to a bare domain. Returns undefined unless the result is an http(s) URL. */
export function normalizeWebUrl(input: string): string | undefined {
  const text = input.trim();
  const url = SCHEME_PATTERN.test(text)
    ? text.replace(SCHEME_PATTERN, (scheme) => scheme.toLowerCase())
    : `https://${text}`;
  const parts = parseWebUrl(url);
  return parts && DOMAIN_PATTERN.test(parts.host) ? url : undefined;
}

/** The URL without its scheme, "www." and trailing slash, for display. */
export function formatWebUrl(url: string): string {
  return url.replace(/^https?:\/\/(www\.)?/i, '').replace(/\/$/, '');
}
