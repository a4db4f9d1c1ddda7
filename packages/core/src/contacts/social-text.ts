import { getSocialUrl, parseSocialUrl, type Social } from '../profile/social-networks';

/** The profile's URL, or "network: handle" where this app version cannot build one. */
export function formatSocialText(social: Social): string {
  return getSocialUrl(social) ?? `${social.network}: ${social.handle}`;
}

export function parseSocialText(text: string): Social | undefined {
  const [, network, handle] = /^([^:]+): (.+)$/.exec(text) ?? [];
  return network && handle ? { network, handle } : parseSocialUrl(text);
}
