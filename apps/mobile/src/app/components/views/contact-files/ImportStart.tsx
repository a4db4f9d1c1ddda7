import FolderOpen from 'lucide-react-native/icons/folder-open';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Table from 'lucide-react-native/icons/table';
import { Platform } from 'react-native';
import { Button } from '../../ui/buttons/Button';
import { AppText } from '../../ui/elements/AppText';
import { Banner } from '../../ui/elements/Banner';
import { getBrandIcon } from '../../ui/elements/brand-icons';
import { ListRow } from '../../ui/elements/ListRow';
import { RowGroup } from '../../ui/elements/RowGroup';
import { Screen } from '../../ui/layout/Screen';
import { Section } from '../../ui/layout/Section';
import type { ImportFailure } from './use-contact-import';

const FILE_SOURCES = [
  {
    icon: Smartphone,
    title: 'This phone',
    subtitle:
      Platform.OS === 'ios'
        ? 'In Contacts, open Lists, hold a list and tap Export.'
        : 'In Contacts, choose Export to file.',
  },
  {
    icon: getBrandIcon('linkedin'),
    title: 'LinkedIn',
    subtitle: 'Get a copy of your data, and unzip Connections.csv.',
  },
  {
    icon: getBrandIcon('google'),
    title: 'Google Contacts',
    subtitle: 'Export as Google CSV or vCard.',
  },
  { icon: Mail, title: 'Outlook', subtitle: 'In People, choose Export contacts.' },
  {
    icon: Table,
    title: 'A spreadsheet',
    subtitle: 'Save as CSV, with columns such as Name, Email and Phone.',
  },
];

interface ImportStartProps {
  failure?: ImportFailure;
  isChoosing: boolean;
  onChooseFile(): void;
}

export function ImportStart({ failure, isChoosing, onChooseFile }: ImportStartProps) {
  return (
    <Screen
      title="Import"
      footer={
        <Button
          label={failure ? 'Choose another file' : 'Choose a file'}
          icon={FolderOpen}
          isLoading={isChoosing}
          onPress={onChooseFile}
        />
      }
    >
      {failure ? (
        <Banner tone="error" {...failure} />
      ) : (
        <AppText tone="muted" isCentered>
          Bring in people from a vCard or CSV file. You see a preview before anything is saved.
        </AppText>
      )}
      <Section title="Where to get a file">
        <RowGroup>
          {FILE_SOURCES.map((source) => (
            <ListRow key={source.title} {...source} />
          ))}
        </RowGroup>
      </Section>
      <AppText variant="caption" tone="muted" isCentered>
        The file is read on your phone, and no one in it is contacted.
      </AppText>
    </Screen>
  );
}
