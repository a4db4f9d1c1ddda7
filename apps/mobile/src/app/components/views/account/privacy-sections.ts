import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Cloud from 'lucide-react-native/icons/cloud';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Flag from 'lucide-react-native/icons/flag';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import IdCard from 'lucide-react-native/icons/id-card';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapPin from 'lucide-react-native/icons/map-pin';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import QrCode from 'lucide-react-native/icons/qr-code';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import type { Fact } from './FactList';

/** Keep these in agreement with docs/privacy.md. */
export const PRIVACY_SECTIONS: { title: string; facts: Fact[] }[] = [
  {
    title: 'Stays on this phone',
    facts: [
      {
        icon: NotebookPen,
        title: 'Your connections and notes',
        text: 'Along with tags, meetups, reminders, events and places. They leave only if you turn on sync or share them. There are no ads and no tracking.',
      },
      {
        icon: MapPin,
        title: 'Your location and contacts',
        text: 'Location is read once when you tag a place, never in the background. Your address book is read only to avoid adding someone twice.',
      },
      {
        icon: Smartphone,
        title: 'Phone backups',
        text: 'Your phone’s own backup leaves out your Wellmet data, except that iCloud Backup on iPhone includes card photos.',
      },
    ],
  },
  {
    title: 'To other people and apps',
    facts: [
      {
        icon: Bluetooth,
        title: 'While you’re discoverable',
        text: 'Anyone in Bluetooth range can see your name, small photo, theme and account ID.',
      },
      {
        icon: IdCard,
        title: 'When you swap cards',
        text: 'Your whole card goes straight to their phone, encrypted. They get your updates too, until you block or delete them. Your notes are never included.',
      },
      {
        icon: Gamepad2,
        title: 'When you play together',
        text: 'Your name, theme, account ID and moves go to the other phone over Bluetooth, unencrypted.',
      },
      {
        icon: QrCode,
        title: 'When you show a code or link',
        text: 'Anyone who sees it can read it: the card details you chose, a place with its location and your message, or a recommendation with your reason and that person’s name, role and links. Place, recommendation and swap codes include account IDs.',
      },
      {
        icon: Share,
        title: 'When you use another app',
        text: 'An export includes your notes and goes only where you send it. Open in Maps passes on the place’s location. People you add to contacts follow your phone’s own contact sync.',
      },
      {
        icon: ScanLine,
        title: 'When you scan on Android',
        text: 'The code reader is Google’s. It sends Google your phone’s model and usage statistics, never what the camera sees.',
      },
    ],
  },
  {
    title: 'To Wellmet’s servers',
    facts: [
      {
        icon: KeyRound,
        title: 'When you sign in',
        text: 'Your Apple or Google account ID and, from Google, your name, email and picture. Wellmet then checks whether you have a cloud copy. The servers run on Google Cloud, which sees your IP address.',
      },
      {
        icon: CreditCard,
        title: 'When you open the app',
        text: 'Your account ID and any App Store receipts for Pro, to check your subscription.',
      },
      {
        icon: Cloud,
        title: 'If you turn on sync',
        text: 'Your card, its key and everything you’ve saved about people and places, including notes and photos. Your connections can read only your card. The copy isn’t end-to-end encrypted, so the servers’ operators could read it.',
      },
      {
        icon: Users,
        title: 'If you use a live room',
        text: 'Your name, small photo, account ID and when you were there, plus the event’s name and times if you open the room. Any Pro user with its code can see these. Who you meet isn’t shared.',
      },
      {
        icon: Wallet,
        title: 'If you add your card to a wallet',
        text: 'The details in your invite code, to make the pass. Wellmet doesn’t keep them; your Apple or Google wallet does.',
      },
      {
        icon: Flag,
        title: 'If you report someone',
        text: 'Both account IDs, the reason and what you wrote. Reports are kept even after you delete your data.',
      },
    ],
  },
];
