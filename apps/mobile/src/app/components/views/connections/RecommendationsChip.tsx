import { useNavigation } from '@react-navigation/native';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import { useRecords } from '../../../hooks/use-records';
import { Chip } from '../../ui/controls/Chip';

export function RecommendationsChip() {
  const navigation = useNavigation();
  if (useRecords('recommendations').length === 0) return null;
  return (
    <Chip
      icon={ThumbsUp}
      label="Recommendations"
      onPress={() => navigation.navigate('Recommendations')}
    />
  );
}
