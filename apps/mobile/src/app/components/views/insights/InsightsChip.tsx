import { useNavigation } from '@react-navigation/native';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import { Chip } from '../../ui/controls/Chip';
import { useProGate } from '../billing/use-pro-gate';

export function InsightsChip() {
  const navigation = useNavigation();
  const runWithPro = useProGate();
  return (
    <Chip
      icon={ChartNoAxesColumn}
      label="Insights"
      onPress={() => runWithPro('insights', () => navigation.navigate('Insights'))}
    />
  );
}
