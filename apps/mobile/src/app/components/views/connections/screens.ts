import { ConnectionDetailScreen } from './ConnectionDetailScreen';
import { EveningNotesScreen } from './EveningNotesScreen';
import { PersonEditorScreen } from './PersonEditorScreen';

export const CONNECTIONS_SCREENS = {
  ConnectionDetail: ConnectionDetailScreen,
  PersonEditor: PersonEditorScreen,
  EveningNotes: EveningNotesScreen,
};
