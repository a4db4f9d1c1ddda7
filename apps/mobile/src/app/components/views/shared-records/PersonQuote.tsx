import { StackActions, useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useCardTheme } from '../../../providers/contexts';
import { spacing } from '../../../theme';
import { AppText } from '../../ui/elements/AppText';
import { Avatar } from '../../ui/elements/Avatar';
import { ListRow } from '../../ui/elements/ListRow';
import { RowGroup } from '../../ui/elements/RowGroup';
import { usePerson, type PersonReference } from './use-person';

interface PersonQuoteProps extends PersonReference {
  /** What the person did: "Shared this place". */
  caption: string;
  quote: string | undefined;
}

/** Who sent or received a code, above the words that came with it. */
export function PersonQuote({ caption, quote, ...reference }: PersonQuoteProps) {
  const navigation = useNavigation();
  const { accent } = useCardTheme();
  const { connection, card } = usePerson(reference);
  const openConnection =
    connection &&
    (() =>
      navigation.dispatch(StackActions.push('ConnectionDetail', { connectionId: connection.id })));

  return (
    <RowGroup>
      <ListRow
        title={card.displayName}
        subtitle={caption}
        leading={<Avatar person={card} />}
        hasChevron={connection !== undefined}
        onPress={openConnection}
      >
        {!connection && (
          <AppText variant="caption" tone="warning">
            Not in your connections
          </AppText>
        )}
      </ListRow>
      {quote ? (
        <View style={[styles.quote, { borderLeftColor: accent }]}>
          <AppText selectable>{quote}</AppText>
        </View>
      ) : null}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  quote: {
    marginHorizontal: spacing.lg,
    marginTop: spacing.xs,
    marginBottom: spacing.md,
    paddingLeft: spacing.md,
    borderLeftWidth: 2,
  },
});
