import { useIsFocused, useNavigation } from '@react-navigation/native';
import { isLevelComplete, type LevelProgress } from '@wellmet/core';
import Pause from 'lucide-react-native/icons/pause';
import { useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import type { SoundEffectName } from '../../../../../client/services/audio-player';
import { spacing } from '../../../../theme';
import { Button } from '../../../ui/buttons/Button';
import { IconButton } from '../../../ui/buttons/IconButton';
import type { Icon } from '../../../ui/elements/icon';
import { IconBadge } from '../../../ui/elements/IconBadge';
import { ProgressBar } from '../../../ui/elements/ProgressBar';
import { Dialog } from '../../../ui/modals/Dialog';
import type { GameDescription } from '../game-descriptions';
import { Celebration } from './Celebration';
import { playHaptic } from './game-haptics';
import { GameFrame } from './GameFrame';
import type { GamePause } from './use-game-pause';
import type { GameSounds } from './use-game-sounds';
import { useOnIncrease } from './use-on-increase';

export interface PausePrompt {
  icon: Icon;
  title: string;
  resumeLabel: string;
  /** Dismissing the dialog then leaves the game, instead of resuming it. */
  requiresExplicitResume?: boolean;
}

const DEFAULT_PAUSE_PROMPT: PausePrompt = { icon: Pause, title: 'Paused', resumeLabel: 'Resume' };

interface EndlessGameFrameProps {
  description: GameDescription;
  level: number;
  progress: LevelProgress;
  pause: GamePause;
  pausePrompt?: PausePrompt;
  /** Must include `levelCompleted` and `goalSound`. */
  sounds: GameSounds;
  /** Played, with a haptic tap, for each goal that is met. */
  goalSound?: SoundEffectName;
  /** Replaces the description's hint. */
  hint?: string;
  backdrop: ReactNode;
  celebrationColors: readonly string[];
  /** Icon buttons at the end of the toolbar. Only one fits beside the next-level button. */
  actions?: ReactNode;
  onNextLevel(): void;
  children: ReactNode;
}

/** Adds what the single-player games share: progress, pausing and the end of a level. */
export function EndlessGameFrame({
  description,
  level,
  progress,
  pause,
  pausePrompt = DEFAULT_PAUSE_PROMPT,
  sounds,
  goalSound,
  hint = description.hint,
  backdrop,
  celebrationColors,
  actions,
  onNextLevel,
  children,
}: EndlessGameFrameProps) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [celebratedLevel, setCelebratedLevel] = useState<number>();
  const { completedCount, totalCount } = progress;
  const isComplete = isLevelComplete(progress);
  const progressText = `${completedCount} of ${totalCount} ${description.goalName}`;

  useOnIncrease(completedCount, () => {
    AccessibilityInfo.announceForAccessibility(progressText);
    if (!goalSound) return;
    sounds.playEffect(goalSound);
    playHaptic('medium');
  });

  useOnIncrease(isComplete ? 1 : 0, () => {
    setCelebratedLevel(level);
    sounds.playEffect('levelCompleted');
    playHaptic('success');
    AccessibilityInfo.announceForAccessibility(description.completionMessage);
  });

  return (
    <GameFrame
      title={description.title}
      status={`${description.levelName} ${level} · ${progressText}`}
      hint={isComplete ? description.completionMessage : hint}
      backdrop={backdrop}
      toolbar={
        <>
          <IconButton icon={Pause} label="Pause" onPress={pause.pauseGame} />
          {isComplete ? (
            <Button
              label={`Next ${description.levelName.toLowerCase()}`}
              onPress={onNextLevel}
              style={styles.nextButton}
            />
          ) : (
            <View style={styles.progress}>
              <ProgressBar
                fraction={completedCount / totalCount}
                accessibilityLabel={`${description.levelName} progress`}
              />
            </View>
          )}
          {actions}
        </>
      }
    >
      {children}
      {celebratedLevel === level && <Celebration colors={celebrationColors} />}
      {!pause.isRunning && isFocused && (
        <Dialog
          title={pausePrompt.title}
          message={description.rules}
          illustration={<IconBadge icon={pausePrompt.icon} size={56} />}
          onClose={pausePrompt.requiresExplicitResume ? navigation.goBack : pause.resumeGame}
        >
          <Button label={pausePrompt.resumeLabel} onPress={pause.resumeGame} />
          <Button label="Back to Arcade" variant="plain" onPress={navigation.goBack} />
        </Dialog>
      )}
    </GameFrame>
  );
}

const styles = StyleSheet.create({
  nextButton: { flex: 1 },
  progress: { flex: 1, paddingHorizontal: spacing.xs },
});
