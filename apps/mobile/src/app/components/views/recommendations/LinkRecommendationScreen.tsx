import type { Connection } from '@wellmet/core';
import { linkRecommendation } from '../../../../client/recommendations/link-recommendation';
import { useAsyncAction } from '../../../hooks/use-async-action';
import type { ScreenProps } from '../../../navigation/route-params';
import { useAccount } from '../../../providers/contexts';
import { MAX_PINNED_FONT_SCALE } from '../../../theme';
import { AppText } from '../../ui/elements/AppText';
import { Screen } from '../../ui/layout/Screen';
import { ConnectionPicker } from '../connections/ConnectionPicker';
import { useVisibleConnections } from '../connections/use-visible-connections';

export function LinkRecommendationScreen({ navigation, route }: ScreenProps<'LinkRecommendation'>) {
  const account = useAccount();
  const connections = useVisibleConnections();
  const linkConnection = useAsyncAction(async ({ id }: Connection) => {
    await linkRecommendation(account, route.params.recommendationId, id);
    navigation.goBack();
  });

  return (
    <Screen title="Who is it?" isScrollable={false}>
      <AppText
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        variant="small"
        tone="muted"
        isCentered
      >
        The recommendation will show on the person you pick. Their card stays as it is.
      </AppText>
      <ConnectionPicker connections={connections} onPick={linkConnection.run} />
    </Screen>
  );
}
