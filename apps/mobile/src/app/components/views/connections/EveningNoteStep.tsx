import { formatCardRole, type EveningNoteEntry } from '@wellmet/core';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { StyleSheet, View } from 'react-native';
import { formatTime } from '../../../formatting/dates';
import { useRecord } from '../../../hooks/use-records';
import { spacing } from '../../../theme';
import { Button } from '../../ui/buttons/Button';
import { IconButton } from '../../ui/buttons/IconButton';
import { AppText } from '../../ui/elements/AppText';
import { Avatar } from '../../ui/elements/Avatar';
import { Banner } from '../../ui/elements/Banner';
import { GlassCard } from '../../ui/elements/GlassCard';
import { ProgressBar } from '../../ui/elements/ProgressBar';
import { Screen } from '../../ui/layout/Screen';
import { AutosaveGuard } from './AutosaveGuard';
import { NotesField } from './NotesField';
import { useTextAutosave } from './use-text-autosave';

const AVATAR_SIZE = 80;

interface EveningNoteStepProps {
  entry: EveningNoteEntry;
  stepIndex: number;
  stepCount: number;
  onStepChange(stepIndex: number): void;
  onDone(): void;
}

/** Stays mounted from one person to the next, which keeps the keyboard open. */
export function EveningNoteStep({
  entry,
  stepIndex,
  stepCount,
  onStepChange,
  onDone,
}: EveningNoteStepProps) {
  const connection = useRecord('connections', entry.connection.id);
  const { id, cardSnapshot: card, metAt, metPlace } = connection ?? entry.connection;
  const autosave = useTextAutosave(id, 'notes');
  const role = formatCardRole(card);
  const isLastStep = stepIndex === stepCount - 1;
  const isFirstMeeting = entry.seenAt === metAt;

  async function changeStep(offset: number) {
    if (await autosave.flush()) onStepChange(stepIndex + offset);
  }

  return (
    <Screen
      title={`${stepIndex + 1} of ${stepCount}`}
      themeId={card.themeId}
      footer={
        <View style={styles.footer}>
          {stepIndex > 0 && (
            <IconButton icon={ArrowLeft} label="Previous person" onPress={() => changeStep(-1)} />
          )}
          <Button
            label={isLastStep ? 'Done' : 'Next'}
            onPress={isLastStep ? onDone : () => changeStep(1)}
            style={styles.fill}
          />
        </View>
      }
    >
      <AutosaveGuard autosaves={[autosave]} />
      <ProgressBar fraction={(stepIndex + 1) / stepCount} accessibilityLabel="Today’s notes" />
      <GlassCard style={styles.person}>
        <Avatar person={card} size={AVATAR_SIZE} hasRing />
        <View style={styles.personText}>
          <AppText role="heading" variant="bodyStrong">
            {card.displayName}
          </AppText>
          {role ? (
            <AppText variant="small" tone="muted" numberOfLines={2}>
              {role}
            </AppText>
          ) : null}
          <AppText variant="captionStrong">
            {[formatTime(entry.seenAt), isFirstMeeting && metPlace].filter(Boolean).join(' · ')}
          </AppText>
        </View>
      </GlassCard>
      {connection ? (
        <NotesField autosave={autosave} />
      ) : (
        <Banner title="This person was deleted on another phone" />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  person: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
  },
  personText: { flex: 1, gap: spacing.xs },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});
