import { normalizeWebUrl, parseWebUrl } from './web-url';

export interface SocialNetwork {
  id: string;
  name: string;
  /** A profile's URL is this prefix followed by the handle. */
  urlPrefix: string;
  /** Matches "host/path" of a profile URL and captures the handle. */
  urlPattern: RegExp;
}

export type Social = { network: string; handle: string };

export const SOCIAL_NETWORKS: readonly SocialNetwork[] = [
  {
    id: 'linkedin',
    name: 'LinkedIn',
    urlPrefix: 'https://www.linkedin.com/in/',
    urlPattern: /^(?:\w+\.)?linkedin\.com\/in\/([^/?#]+)/i,
  },
  {
    id: 'instagram',
    name: 'Instagram',
    urlPrefix: 'https://www.instagram.com/',
    urlPattern: /^(?:m\.)?instagram\.com\/([^/?#]+)\/?(?:[?#]|$)/i,
  },
  {
    id: 'x',
    name: 'X',
    urlPrefix: 'https://x.com/',
    urlPattern: /^(?:mobile\.)?(?:x|twitter)\.com\/@?([^/?#]+)\/?(?:[?#]|$)/i,
  },
  {
    id: 'github',
    name: 'GitHub',
    urlPrefix: 'https://github.com/',
    urlPattern: /^github\.com\/([^/?#]+)\/?(?:[?#]|$)/i,
  },
  {
    id: 'bluesky',
    name: 'Bluesky',
    urlPrefix: 'https://bsky.app/profile/',
    urlPattern: /^bsky\.app\/profile\/([^/?#]+)/i,
  },
  {
    id: 'threads',
    name: 'Threads',
    urlPrefix: 'https://www.threads.com/@',
    urlPattern: /^threads\.(?:com|net)\/@([^/?#]+)/i,
  },
  {
    id: 'tiktok',
    name: 'TikTok',
    urlPrefix: 'https://www.tiktok.com/@',
    urlPattern: /^(?:m\.)?tiktok\.com\/@([^/?#]+)/i,
  },
  {
    id: 'youtube',
    name: 'YouTube',
    urlPrefix: 'https://www.youtube.com/@',
    urlPattern: /^(?:m\.)?youtube\.com\/@([^/?#]+)/i,
  },
  {
    id: 'facebook',
    name: 'Facebook',
    urlPrefix: 'https://www.facebook.com/',
    urlPattern: /^(?:\w+\.)?facebook\.com\/(?:profile\.php\?id=)?([^/?#&]+)\/?(?:[?#&]|$)/i,
  },
  {
    id: 'telegram',
    name: 'Telegram',
    urlPrefix: 'https://t.me/',
    urlPattern: /^(?:t|telegram)\.me\/([^/?#]+)\/?(?:[?#]|$)/i,
  },
];

const HANDLE_PATTERN = /^(?!\.+$)[\p{L}\p{M}\p{N}._-]{1,100}$/u;

export function getSocialNetwork(networkId: string): SocialNetwork | undefined {
  return SOCIAL_NETWORKS.find((network) => network.id === networkId);
}

/** Returns undefined for a network that this app version does not know. */
export function getSocialUrl({ network, handle }: Social): string | undefined {
  const urlPrefix = getSocialNetwork(network)?.urlPrefix;
  if (urlPrefix === undefined || !HANDLE_PATTERN.test(handle)) return undefined;
  return urlPrefix + encodeURIComponent(handle);
}

/** Recognises a profile URL, with or without its scheme, on any known network. */
export function parseSocialUrl(input: string): Social | undefined {
  const parts = parseWebUrl(normalizeWebUrl(input) ?? '');
  if (!parts) return undefined;
  for (const network of SOCIAL_NETWORKS) {
    const encodedHandle = network.urlPattern.exec(parts.host + parts.resource)?.[1];
    const handle = encodedHandle && decodeHandle(encodedHandle);
    if (handle && HANDLE_PATTERN.test(handle)) return { network: network.id, handle };
  }
  return undefined;
}

/** Accepts "@ada", "ada" or a profile URL on `networkId`; otherwise returns undefined. */
export function normalizeSocialHandle(networkId: string, input: string): string | undefined {
  if (input.includes('/')) {
    const social = parseSocialUrl(input);
    return social?.network === networkId ? social.handle : undefined;
  }
  const handle = input.trim().replace(/^@/, '');
  if (!HANDLE_PATTERN.test(handle)) return undefined;
  // A Bluesky handle is a domain name; users omit the default domain.
  return networkId === 'bluesky' && !handle.includes('.') ? `${handle}.bsky.social` : handle;
}

function decodeHandle(encodedHandle: string): string | undefined {
  try {
    return decodeURIComponent(encodedHandle);
  } catch {
    return undefined;
  }
}
