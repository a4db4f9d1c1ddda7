import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Upload from 'lucide-react-native/icons/upload';
import { ListRow } from '../../ui/elements/ListRow';
import { RowGroup } from '../../ui/elements/RowGroup';
import { Section } from '../../ui/layout/Section';

export function ContactFileSettings() {
  const navigation = useNavigation();
  return (
    <Section title="Import and export">
      <RowGroup>
        <ListRow
          icon={Download}
          title="Import"
          aria-label="Import"
          subtitle="From vCard or CSV"
          hasChevron
          onPress={() => navigation.navigate('Import')}
        />
        <ListRow
          icon={Upload}
          title="Export"
          aria-label="Export"
          subtitle="To vCard or CSV"
          hasChevron
          onPress={() => navigation.navigate('Export')}
        />
      </RowGroup>
    </Section>
  );
}
