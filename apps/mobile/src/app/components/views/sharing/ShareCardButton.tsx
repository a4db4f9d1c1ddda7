import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { Button } from '../../ui/buttons/Button';
import { ShareCardSheet } from './ShareCardSheet';

export function ShareCardButton() {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button label="Share" icon={Share} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <ShareCardSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
