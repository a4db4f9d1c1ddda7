import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';
import { useRecords } from '../../../hooks/use-records';
import { spacing } from '../../../theme';
import { AppText } from '../../ui/elements/AppText';
import { EmptyState } from '../../ui/elements/EmptyState';
import { RowList } from '../../ui/layout/RowList';
import { Screen } from '../../ui/layout/Screen';
import { RecoveredRecordCard } from './RecoveredRecordCard';

export function RecoveredRecordsScreen() {
  const recoveredRecords = useRecords('recoveredRecords');
  // A meetup or reminder becomes restorable once its connection exists again.
  const connections = useRecords('connections');

  return (
    <Screen title="Recovered" isScrollable={false}>
      {recoveredRecords.length === 0 ? (
        <EmptyState icon={Check} title="Nothing left to review" />
      ) : (
        <RowList
          data={recoveredRecords}
          extraData={connections}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <RecoveredRecordCard recovered={item} />}
          ListHeaderComponent={
            <AppText variant="small" tone="muted" style={styles.introduction}>
              You changed these on one phone and deleted them on another. Wellmet kept what you
              wrote.
            </AppText>
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ introduction: { marginBottom: spacing.lg } });
