import { useOwnProfile } from '../../../hooks/use-records';
import type { ScreenProps } from '../../../navigation/route-params';
import { ProfileEditor } from './ProfileEditor';

export function ProfileEditScreen({ navigation }: ScreenProps<'ProfileEdit'>) {
  const profile = useOwnProfile();
  return <ProfileEditor title="Edit card" initialProfile={profile} onSaved={navigation.goBack} />;
}
