import { useNavigation } from '@react-navigation/native';
import type { PlaceStatus } from '@wellmet/core';
import Bookmark from 'lucide-react-native/icons/bookmark';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { Button } from '../../ui/buttons/Button';
import { EmptyState } from '../../ui/elements/EmptyState';

export function NoPlaces({ status }: { status: PlaceStatus }) {
  const navigation = useNavigation();
  if (status === 'been') {
    return (
      <EmptyState
        icon={MapPinned}
        title="Keep the good spots"
        message="Tag a place while you’re there. Wellmet checks your location once, never in the background."
      />
    );
  }
  return (
    <EmptyState
      icon={Bookmark}
      title="Nowhere to go yet"
      message="Places that people share with you wait here until you visit."
    >
      <Button
        variant="secondary"
        icon={ScanLine}
        label="Scan a code"
        onPress={() => navigation.navigate('Scanner')}
      />
    </EmptyState>
  );
}
