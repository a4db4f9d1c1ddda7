import { useNavigation } from '@react-navigation/native';
import { getEveningNoteEntries, type Connection } from '@wellmet/core';
import MapPin from 'lucide-react-native/icons/map-pin';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { useServices } from '../../../providers/contexts';
import { Button } from '../../ui/buttons/Button';
import { IconButton } from '../../ui/buttons/IconButton';
import type { CardEntry } from '../../ui/elements/card-entries';
import { ListRow } from '../../ui/elements/ListRow';
import { ProfileCard } from '../../ui/elements/ProfileCard';
import { RowGroup } from '../../ui/elements/RowGroup';
import { Screen } from '../../ui/layout/Screen';
import { SafetyRows } from '../blocking/SafetyRows';
import { AddToContactsRow } from '../contact-files/AddToContactsRow';
import { CardArrival } from '../exchange/CardArrival';
import { CardChangedNotice } from '../exchange/CardChangedNotice';
import { ConnectionRecommendations } from '../recommendations/ConnectionRecommendations';
import { RecommendRow } from '../recommendations/RecommendRow';
import { ConnectionReminders } from '../reminders/ConnectionReminders';
import { useCloudCardRefresh } from '../sync/use-cloud-card-refresh';
import { AutosaveField } from './AutosaveField';
import { AutosaveGuard } from './AutosaveGuard';
import { FollowUpPrompt } from './FollowUpPrompt';
import { MeetupsSection } from './MeetupsSection';
import { MergeOffer } from './MergeOffer';
import { NotesField } from './NotesField';
import { TagsSection } from './TagsSection';
import { useTextAutosave } from './use-text-autosave';

interface ConnectionDetailProps {
  connection: Connection;
  isNewExchange: boolean;
  onDelete(): void;
}

/** Holds the state of one person's fields: render it with `key={connection.id}`. */
export function ConnectionDetail({ connection, isNewExchange, onDelete }: ConnectionDetailProps) {
  const { id: connectionId, peerUserId, cardSnapshot: card } = connection;
  const navigation = useNavigation();
  const { clock } = useServices();
  const notesAutosave = useTextAutosave(connectionId, 'notes');
  const metPlaceAutosave = useTextAutosave(connectionId, 'metPlace');
  const autosaves = [notesAutosave, metPlaceAutosave];
  const notesInputRef = useRef<TextInput>(null);
  const [followUpEntry, setFollowUpEntry] = useState<CardEntry>();
  const [hasNoteShortcut, setHasNoteShortcut] = useState(
    () => isNewExchange || getEveningNoteEntries([connection], [], clock.getNowMs()).length > 0,
  );
  const hideNoteShortcut = () => setHasNoteShortcut(false);
  useCloudCardRefresh(connectionId);

  const followUpPrompt = followUpEntry && (
    <FollowUpPrompt
      connectionId={connectionId}
      entry={followUpEntry}
      onClose={() => setFollowUpEntry(undefined)}
    />
  );
  // <Screen> scrolls the focused field into view, however long the card is.
  const noteShortcut = hasNoteShortcut && (
    <Button icon={NotebookPen} label="Add a note" onPress={() => notesInputRef.current?.focus()} />
  );
  const editButton = !peerUserId && (
    <IconButton
      icon={Pencil}
      label="Edit card"
      onPress={() => navigation.navigate('PersonEditor', { connectionId })}
    />
  );

  return (
    <Screen
      title="Connection"
      themeId={card.themeId}
      headerRight={editButton}
      footer={followUpPrompt ?? noteShortcut}
    >
      <AutosaveGuard autosaves={autosaves} />
      <CardChangedNotice connection={connection} />
      <MergeOffer connection={connection} autosaves={autosaves} />
      <CardArrival isAnimated={isNewExchange}>
        <ProfileCard
          card={card}
          onEntryOpen={(entry) => entry.kind !== 'link' && setFollowUpEntry(entry)}
        />
      </CardArrival>
      <NotesField ref={notesInputRef} autosave={notesAutosave} onFocus={hideNoteShortcut} />
      <AutosaveField
        autosave={metPlaceAutosave}
        label="Where you met"
        icon={MapPin}
        placeholder="An event, a city, a café"
        returnKeyType="done"
        onFocus={hideNoteShortcut}
      />
      <TagsSection connection={connection} />
      <ConnectionReminders connection={connection} />
      <MeetupsSection connection={connection} />
      <ConnectionRecommendations connection={connection} />
      <RowGroup>
        <AddToContactsRow connection={connection} />
        <RecommendRow connection={connection} />
        {peerUserId ? <SafetyRows peerUserId={peerUserId} displayName={card.displayName} /> : null}
        <ListRow icon={Trash} title="Delete" isDestructive onPress={onDelete} />
      </RowGroup>
    </Screen>
  );
}
