import { getEveningNoteEntries } from '@wellmet/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import type { ScreenProps } from '../../../navigation/route-params';
import { useAccount } from '../../../providers/contexts';
import { Button } from '../../ui/buttons/Button';
import { EmptyState } from '../../ui/elements/EmptyState';
import { Screen } from '../../ui/layout/Screen';
import { EveningNoteStep } from './EveningNoteStep';
import { useVisibleConnections } from './use-visible-connections';

export function EveningNotesScreen({ navigation }: ScreenProps<'EveningNotes'>) {
  const { records, services } = useAccount();
  const connections = useVisibleConnections();
  // Read once, because saving a note would remove that person in the middle of their step.
  const [entries] = useState(() =>
    getEveningNoteEntries(connections, records.meetups.getAll(), services.clock.getNowMs()),
  );
  const [stepIndex, setStepIndex] = useState(0);
  const entry = entries[stepIndex];

  if (!entry) {
    return (
      <Screen title="Today’s notes">
        <EmptyState icon={CircleCheck} title="Everyone from today has a note">
          <Button label="Done" onPress={navigation.goBack} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <EveningNoteStep
      entry={entry}
      stepIndex={stepIndex}
      stepCount={entries.length}
      onStepChange={setStepIndex}
      onDone={navigation.goBack}
    />
  );
}
