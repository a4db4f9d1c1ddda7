import { useNavigation } from '@react-navigation/native';
import UsersRound from 'lucide-react-native/icons/users-round';
import { Button } from '../../ui/buttons/Button';
import { ChipGroup } from '../../ui/controls/Chip';
import { EmptyState } from '../../ui/elements/EmptyState';
import { InsightsChip } from '../insights/InsightsChip';
import { RecommendationsChip } from './RecommendationsChip';

export function NoConnections() {
  const navigation = useNavigation();
  return (
    <>
      <ChipGroup>
        <InsightsChip />
        <RecommendationsChip />
      </ChipGroup>
      <EmptyState
        icon={UsersRound}
        title="Your first tap starts here"
        message="Swap cards with someone nearby, or bring in your contacts."
      >
        <Button
          label="Find people nearby"
          onPress={() => navigation.navigate('Tabs', { screen: 'Home' })}
        />
        <Button variant="secondary" label="Import" onPress={() => navigation.navigate('Import')} />
      </EmptyState>
    </>
  );
}
