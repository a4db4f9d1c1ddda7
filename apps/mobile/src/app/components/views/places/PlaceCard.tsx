import type { Place } from '@wellmet/core';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';
import { formatDate } from '../../../formatting/dates';
import { spacing } from '../../../theme';
import { AppText } from '../../ui/elements/AppText';
import { Badge } from '../../ui/elements/Badge';
import { GlassCard } from '../../ui/elements/GlassCard';
import { CategoryIcon } from './CategoryIcon';
import { getCategoryStyle } from './place-categories';

const ICON_SIZE = 64;

export function PlaceCard({ place: { name, category, status, verifiedAt } }: { place: Place }) {
  return (
    <View>
      <View style={styles.icon}>
        <CategoryIcon category={category} size={ICON_SIZE} />
      </View>
      <GlassCard style={styles.card}>
        <AppText role="heading" variant="heading" isCentered selectable>
          {name}
        </AppText>
        <View style={styles.badges}>
          <Badge label={getCategoryStyle(category).label} />
          {status === 'been' ? (
            <Badge
              icon={CircleCheck}
              tone="success"
              label={verifiedAt ? `Tagged ${formatDate(verifiedAt)}` : 'Tagged'}
            />
          ) : (
            <Badge icon={Bookmark} label="Not visited yet" />
          )}
        </View>
      </GlassCard>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { alignSelf: 'center', marginBottom: -ICON_SIZE / 2, zIndex: 1 },
  card: { gap: spacing.sm, paddingTop: ICON_SIZE / 2 + spacing.md },
  badges: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
});
