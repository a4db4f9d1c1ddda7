import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { AppText } from './AppText';

export interface CenteredHeadingProps {
  title: string;
  message?: string;
}

export function CenteredHeading({ title, message }: CenteredHeadingProps) {
  return (
    <View style={styles.container}>
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      {message ? (
        <AppText variant="small" tone="muted" isCentered>
          {message}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignSelf: 'stretch', gap: spacing.sm } });
