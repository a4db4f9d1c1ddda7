import {
  faBluesky,
  faFacebook,
  faGithub,
  faInstagram,
  faLinkedinIn,
  faTelegram,
  faThreads,
  faTiktok,
  faXTwitter,
  faYoutube,
} from '@fortawesome/free-brands-svg-icons';
import type { ContactMethod } from '@wellmet/core/src/sharing/contact-methods';
import { AtSign, createElement, Link, Mail, Phone, type IconNode } from 'lucide';

const KIND_ICONS = { email: Mail, phone: Phone, social: AtSign, link: Link };
const NETWORK_ICONS = new Map(
  Object.entries({
    linkedin: faLinkedinIn,
    instagram: faInstagram,
    x: faXTwitter,
    github: faGithub,
    bluesky: faBluesky,
    threads: faThreads,
    tiktok: faTiktok,
    youtube: faYoutube,
    facebook: faFacebook,
    telegram: faTelegram,
  }),
);

export function createIcon(iconNode: IconNode, attributes?: Record<string, string>): SVGElement {
  return createElement(iconNode, { 'aria-hidden': 'true', ...attributes });
}

export function createMethodIcon({ kind, networkId = '' }: ContactMethod): SVGElement {
  const brand = NETWORK_ICONS.get(networkId);
  if (!brand) return createIcon(KIND_ICONS[kind]);
  const [width, height, , , pathData] = brand.icon;
  return createIcon([['path', { d: String(pathData) }]], {
    viewBox: `0 0 ${width} ${height}`,
    fill: 'currentColor',
    stroke: 'none',
  });
}
