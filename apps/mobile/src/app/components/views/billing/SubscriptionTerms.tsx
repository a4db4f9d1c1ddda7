import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useServices } from '../../../providers/contexts';
import { Button } from '../../ui/buttons/Button';
import { AppText } from '../../ui/elements/AppText';

const APPLE_STANDARD_EULA_URL = 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/';

export function SubscriptionTerms() {
  const navigation = useNavigation();
  const { linking } = useServices();
  const openTerms = useAsyncAction(() => linking.openUrl(APPLE_STANDARD_EULA_URL));

  return (
    <View>
      <AppText variant="caption" tone="muted" isCentered>
        Billed to your Apple Account. To avoid the next charge, cancel in the App Store at least 24
        hours before your trial or plan renews. Everything you saved stays yours if Pro ends.
      </AppText>
      <View style={styles.links}>
        <Button variant="plain" label="Terms of use" onPress={openTerms.run} />
        <Button variant="plain" label="Privacy" onPress={() => navigation.navigate('Privacy')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
