import { StackActions, useNavigation } from '@react-navigation/native';
import { formatCount } from '@wellmet/core';
import Check from 'lucide-react-native/icons/check';
import { Button } from '../../ui/buttons/Button';
import { EmptyState } from '../../ui/elements/EmptyState';
import { Screen } from '../../ui/layout/Screen';

interface ImportDoneProps {
  newCount: number;
  updatedCount: number;
  onChooseFile(): void;
}

export function ImportDone({ newCount, updatedCount, onChooseFile }: ImportDoneProps) {
  const navigation = useNavigation();
  const addedText = `${formatCount(newCount, 'person', 'people')} added`;
  const updatedText = `${formatCount(updatedCount, 'connection')} updated`;

  function openConnections() {
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Connections' }));
  }

  return (
    <Screen
      title="Import"
      footer={
        <>
          <Button label="See connections" onPress={openConnections} />
          <Button variant="plain" label="Import another file" onPress={onChooseFile} />
        </>
      }
    >
      <EmptyState
        icon={Check}
        title={newCount > 0 ? addedText : updatedText}
        message={newCount > 0 && updatedCount > 0 ? updatedText : undefined}
      />
    </Screen>
  );
}
