import { getReminderSection, type OpenReminder, type ReminderSection } from '@wellmet/core';
import Bell from 'lucide-react-native/icons/bell';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import type { ScreenProps } from '../../../navigation/route-params';
import { spacing } from '../../../theme';
import { Button } from '../../ui/buttons/Button';
import { IconButton } from '../../ui/buttons/IconButton';
import { EmptyState } from '../../ui/elements/EmptyState';
import { RowList } from '../../ui/layout/RowList';
import { Screen } from '../../ui/layout/Screen';
import { Section } from '../../ui/layout/Section';
import { useProGate } from '../billing/use-pro-gate';
import { useVisibleConnections } from '../connections/use-visible-connections';
import { NotificationWarning } from './NotificationWarning';
import { ReminderRow } from './ReminderRow';
import { useOpenReminders, useReminderNowMs } from './use-open-reminders';

const SECTION_TITLES = { overdue: 'Overdue', today: 'Today', upcoming: 'Upcoming' };

type ListItem = ReminderSection | OpenReminder;

export function RemindersScreen({ navigation }: ScreenProps<'Reminders'>) {
  const runWithPro = useProGate();
  const openReminders = useOpenReminders();
  const nowMs = useReminderNowMs(openReminders);
  const hasConnections = useVisibleConnections().length > 0;
  const pickPerson = () => runWithPro('reminders', () => navigation.navigate('ReminderPerson'));
  const openConnection = useCallback(
    (connectionId: string) => navigation.navigate('ConnectionDetail', { connectionId }),
    [navigation],
  );

  if (openReminders.length === 0) {
    return (
      <Screen title="Reminders">
        <EmptyState
          icon={Bell}
          title="No reminders"
          message={
            hasConnections
              ? 'Promised someone an intro or a coffee? Wellmet will tell you when it’s time.'
              : 'Once you’ve swapped cards with someone, you can set a reminder to follow up.'
          }
        >
          {hasConnections && <Button label="Set reminder" onPress={pickPerson} />}
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      title="Reminders"
      isScrollable={false}
      headerRight={<IconButton icon={Plus} label="Set reminder" onPress={pickPerson} />}
    >
      <RowList
        data={insertSections(openReminders, nowMs)}
        keyExtractor={(item) => (typeof item === 'string' ? item : item.reminder.id)}
        getItemType={(item) => typeof item}
        ListHeaderComponent={<NotificationWarning topic="reminders" />}
        ListHeaderComponentStyle={styles.listHeader}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <Section title={SECTION_TITLES[item]} />
          ) : (
            <ReminderRow
              // Without a key, a recycled row would apply its open sheet to another reminder.
              key={item.reminder.id}
              {...item}
              nowMs={nowMs}
              onOpenConnection={openConnection}
            />
          )
        }
      />
    </Screen>
  );
}

/** `openReminders` are earliest first, so no date is examined after the first upcoming one. */
function insertSections(openReminders: readonly OpenReminder[], nowMs: number): ListItem[] {
  const items: ListItem[] = [];
  let currentSection: ReminderSection | undefined;
  for (const openReminder of openReminders) {
    const section: ReminderSection =
      currentSection === 'upcoming' ? 'upcoming' : getReminderSection(openReminder.alertMs, nowMs);
    if (section !== currentSection) items.push(section);
    currentSection = section;
    items.push(openReminder);
  }
  return items;
}

const styles = StyleSheet.create({ listHeader: { paddingBottom: spacing.sm } });
