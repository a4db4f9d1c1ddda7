import { formatCount, sortConnections, type ContactFileFormat } from '@wellmet/core';
import ContactRound from 'lucide-react-native/icons/contact-round';
import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share';
import Table from 'lucide-react-native/icons/table';
import Users from 'lucide-react-native/icons/users';
import { useMemo, useState } from 'react';
import { exportConnections } from '../../../../client/contact-files/export-connections';
import { useAsyncAction } from '../../../hooks/use-async-action';
import type { ScreenProps } from '../../../navigation/route-params';
import { useAccount } from '../../../providers/contexts';
import { Button } from '../../ui/buttons/Button';
import { RadioGroup } from '../../ui/controls/RadioGroup';
import { AppText } from '../../ui/elements/AppText';
import { Banner } from '../../ui/elements/Banner';
import { EmptyState } from '../../ui/elements/EmptyState';
import { Screen } from '../../ui/layout/Screen';
import { useVisibleConnections } from '../connections/use-visible-connections';

const FORMAT_OPTIONS = [
  { value: 'csv', icon: Table, title: 'CSV', subtitle: 'For spreadsheets' },
  { value: 'vcard', icon: ContactRound, title: 'vCard', subtitle: 'For contacts apps' },
] as const;
const ERROR_MESSAGES = {
  default: 'The file couldn’t be shared. Free up some space on your phone and try again.',
};

export function ExportScreen({ navigation, route }: ScreenProps<'Export'>) {
  const { connectionIds, selectionName } = route.params ?? {};
  const account = useAccount();
  const visibleConnections = useVisibleConnections();
  const [format, setFormat] = useState<ContactFileFormat>('csv');

  const connections = useMemo(() => {
    if (!connectionIds) return visibleConnections;
    const selectedIds = new Set(connectionIds);
    return visibleConnections.filter(({ id }) => selectedIds.has(id));
  }, [connectionIds, visibleConnections]);
  const exportAction = useAsyncAction(
    () => exportConnections(account, sortConnections(connections, 'recent'), format),
    ERROR_MESSAGES,
  );

  if (connections.length === 0) {
    return (
      <Screen title="Export">
        <EmptyState
          icon={Users}
          title="No one to export yet"
          message="Once you have connections, you can take them with you at any time."
        >
          <Button label="Import contacts" onPress={() => navigation.replace('Import')} />
        </EmptyState>
      </Screen>
    );
  }

  const selectionText = selectionName
    ? `The people from ${selectionName}`
    : 'The people you selected';
  return (
    <Screen
      title="Export"
      footer={
        <Button
          label={`Export ${formatCount(connections.length, 'person', 'people')}`}
          icon={Share}
          isLoading={exportAction.isRunning}
          onPress={exportAction.run}
        />
      }
    >
      <AppText tone="muted" isCentered>
        {connectionIds ? selectionText : 'All your connections'}, in one file.
      </AppText>
      <RadioGroup<ContactFileFormat>
        label="Format"
        options={FORMAT_OPTIONS}
        value={format}
        onChange={setFormat}
      />
      <Banner
        tone="warning"
        icon={Lock}
        title="Includes your private notes"
        message="Anyone with the file can read your notes and tags."
      />
      <AppText variant="caption" tone="muted" isCentered>
        Photos and blocked people are left out.
        {connectionIds ? '' : ' To export only some people, select them in Connections.'}
      </AppText>
    </Screen>
  );
}
