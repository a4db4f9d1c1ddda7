import { getSocialUrl, parseSocialUrl, type Social } from '../profile/social-networks';

/** The profile's URL, or "network: handle" where this app version cannot build one. */
export function formatSocialText(social: Social): string {
  return getSocialUrl(social) ?? `${social.network}: ${social.handle}`;
}

export function parseSocialText(text: string): Social | undefined {
  const [, network, handle] = /^([^:]+): (.+)$/.exec(text) ?? [];
  return network && handle ? { network, handle } : parseSocialUrl(text);
}

/** Builds the URL for a handle on `serviceName`, as files name it. Other text is returned as is. */
export function resolveProfileUrl(serviceName: string, text: string): string {
  const network = serviceName.toLowerCase().replace('twitter', 'x');
  return getSocialUrl({ network, handle: text.trim().replace(/^(x-apple:|@)/, '') }) ?? text;
}
