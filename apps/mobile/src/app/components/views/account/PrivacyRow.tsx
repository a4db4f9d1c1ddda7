import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { ListRow } from '../../ui/elements/ListRow';

export function PrivacyRow() {
  const navigation = useNavigation();
  return (
    <ListRow
      icon={ShieldCheck}
      title="Privacy"
      hasChevron
      onPress={() => navigation.navigate('Privacy')}
    />
  );
}
