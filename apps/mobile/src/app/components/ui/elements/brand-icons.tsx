import type { IconDefinition } from '@fortawesome/free-brands-svg-icons';
import { faApple } from '@fortawesome/free-brands-svg-icons/faApple';
import { faBluesky } from '@fortawesome/free-brands-svg-icons/faBluesky';
import { faFacebook } from '@fortawesome/free-brands-svg-icons/faFacebook';
import { faGithub } from '@fortawesome/free-brands-svg-icons/faGithub';
import { faGoogle } from '@fortawesome/free-brands-svg-icons/faGoogle';
import { faInstagram } from '@fortawesome/free-brands-svg-icons/faInstagram';
import { faLinkedinIn } from '@fortawesome/free-brands-svg-icons/faLinkedinIn';
import { faTelegram } from '@fortawesome/free-brands-svg-icons/faTelegram';
import { faThreads } from '@fortawesome/free-brands-svg-icons/faThreads';
import { faTiktok } from '@fortawesome/free-brands-svg-icons/faTiktok';
import { faXTwitter } from '@fortawesome/free-brands-svg-icons/faXTwitter';
import { faYoutube } from '@fortawesome/free-brands-svg-icons/faYoutube';
import AtSign from 'lucide-react-native/icons/at-sign';
import Svg, { Path } from 'react-native-svg';
import type { Icon } from './icon';

function createBrandIcon({ icon: [width, height, , , pathData] }: IconDefinition): Icon {
  return function BrandIcon({ size, color }) {
    return (
      <Svg width={size} height={size} viewBox={`0 0 ${width} ${height}`}>
        <Path d={String(pathData)} fill={color} />
      </Svg>
    );
  };
}

const BRAND_ICONS = new Map([
  ['apple', createBrandIcon(faApple)],
  ['google', createBrandIcon(faGoogle)],
  ['linkedin', createBrandIcon(faLinkedinIn)],
  ['instagram', createBrandIcon(faInstagram)],
  ['x', createBrandIcon(faXTwitter)],
  ['github', createBrandIcon(faGithub)],
  ['bluesky', createBrandIcon(faBluesky)],
  ['threads', createBrandIcon(faThreads)],
  ['tiktok', createBrandIcon(faTiktok)],
  ['youtube', createBrandIcon(faYoutube)],
  ['facebook', createBrandIcon(faFacebook)],
  ['telegram', createBrandIcon(faTelegram)],
]);

/** `brandId` is a social network's id or a sign-in provider. */
export function getBrandIcon(brandId: string): Icon {
  return BRAND_ICONS.get(brandId) ?? AtSign;
}
