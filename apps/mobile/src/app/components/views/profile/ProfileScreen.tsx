import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Settings from 'lucide-react-native/icons/settings';
import { useOwnProfile } from '../../../hooks/use-records';
import { IconButton } from '../../ui/buttons/IconButton';
import { Banner } from '../../ui/elements/Banner';
import { getCardEntries } from '../../ui/elements/card-entries';
import { ProfileCard } from '../../ui/elements/ProfileCard';
import { Screen } from '../../ui/layout/Screen';
import { ShareCardActions } from '../sharing/ShareCardActions';
import { ShareCardButton } from '../sharing/ShareCardButton';

export function ProfileScreen() {
  const navigation = useNavigation();
  const profile = useOwnProfile();
  const openEditor = () => navigation.navigate('ProfileEdit');

  return (
    <Screen
      title="Profile"
      footer={<ShareCardButton />}
      headerLeft={
        <IconButton
          icon={Settings}
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      }
      headerRight={<IconButton icon={Pencil} label="Edit card" onPress={openEditor} />}
    >
      <ProfileCard card={profile} />
      {getCardEntries(profile).length === 0 && (
        <Banner
          title="Give people a way to reach you"
          message="Your card has no email, phone or link yet."
          action={{ label: 'Add contact details', onPress: openEditor }}
        />
      )}
      <ShareCardActions />
    </Screen>
  );
}
