import { useNavigation } from '@react-navigation/native';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { useRecords } from '../../../hooks/use-records';
import { IconButton } from '../../ui/buttons/IconButton';
import { useProGate } from '../billing/use-pro-gate';

export function EventModeButton() {
  const navigation = useNavigation();
  const runWithPro = useProGate();
  const hasEvents = useRecords('events').length > 0;
  const openEvents = () => navigation.navigate('Events');

  return (
    <IconButton
      icon={CalendarRange}
      label="Event Mode"
      // Existing events stay reachable after Pro ends.
      onPress={hasEvents ? openEvents : () => runWithPro('events', openEvents)}
    />
  );
}
