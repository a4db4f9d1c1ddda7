import { parseWebUrl, type QrPartProgress } from '@wellmet/core';
import Link from 'lucide-react-native/icons/link';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../../hooks/use-announcement';
import { spacing } from '../../../theme';
import { AppText } from '../../ui/elements/AppText';
import { Banner } from '../../ui/elements/Banner';
import { ProgressBar } from '../../ui/elements/ProgressBar';
import type { ScanStatus } from './use-code-reader';

const FAILURE_TEXTS = {
  unknown: {
    title: 'That isn’t a contact code',
    message: 'Try a Wellmet code, a contact card or a profile like LinkedIn.',
  },
  damaged: {
    title: 'That code is damaged',
    message: 'Ask them to show it again, and hold your phone steady.',
  },
  newerVersion: {
    title: 'Update Wellmet to read this',
    message: 'The code was made by a newer version of the app.',
  },
};

interface ScanStatusPanelProps {
  status: ScanStatus | undefined;
  onSaveLink(url: string): void;
}

export function ScanStatusPanel(props: ScanStatusPanelProps) {
  return (
    <View style={styles.panel}>
      <ScanStatusContent {...props} />
    </View>
  );
}

function ScanStatusContent({ status, onSaveLink }: ScanStatusPanelProps) {
  if (!status) {
    return (
      <>
        <AppText variant="bodyStrong" isCentered>
          Point at their code
        </AppText>
        <AppText variant="small" tone="muted" isCentered>
          Any Wellmet code, a contact card, or a profile like LinkedIn.
        </AppText>
      </>
    );
  }
  if (status.type === 'webLink') {
    return (
      <Banner
        icon={Link}
        title={`A link to ${parseWebUrl(status.url)?.host}`}
        action={{ label: 'Save as a connection', onPress: () => onSaveLink(status.url) }}
      />
    );
  }
  if (status.type !== 'progress') return <Banner tone="warning" {...FAILURE_TEXTS[status.type]} />;
  return <ScanProgress {...status} />;
}

function ScanProgress({ receivedCount, partCount }: QrPartProgress) {
  const progressText = `${receivedCount} of ${partCount} parts scanned`;
  useAnnouncement(progressText);
  return (
    <>
      <AppText variant="bodyStrong" isCentered>
        Hold steady
      </AppText>
      <ProgressBar fraction={receivedCount / partCount} accessibilityLabel="Parts scanned" />
      <AppText variant="small" tone="muted" isCentered>
        {progressText}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  // As high as a banner, so that the camera preview keeps its size when the status changes.
  panel: { minHeight: 112, justifyContent: 'center', gap: spacing.sm },
});
