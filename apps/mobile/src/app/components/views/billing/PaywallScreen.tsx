import type { PlanId } from '@wellmet/core';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import type { ScreenProps } from '../../../navigation/route-params';
import { Button } from '../../ui/buttons/Button';
import { IconButton } from '../../ui/buttons/IconButton';
import { AppText } from '../../ui/elements/AppText';
import { Screen } from '../../ui/layout/Screen';
import { IncompletePurchaseBanner } from './IncompletePurchaseBanner';
import { PaywallHero } from './PaywallHero';
import { formatPurchaseLabel, formatRenewalTerms } from './plan-text';
import { PlanPicker } from './PlanPicker';
import { PlansUnavailable } from './PlansUnavailable';
import { PRO_FEATURE_SUMMARIES, PRO_SUMMARY } from './pro-features';
import { ProFeatureList } from './ProFeatureList';
import { SubscriptionTerms } from './SubscriptionTerms';
import { usePlans } from './use-plans';
import { usePurchase } from './use-purchase';
import { useRestore } from './use-restore';
import { useResumeAfterPurchase } from './use-resume-after-purchase';

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>) {
  const { feature } = route.params;
  const { status, plans, reloadPlans } = usePlans();
  const [selectedPlanId, setSelectedPlanId] = useState<PlanId>();
  const purchase = usePurchase();
  const restore = useRestore();
  useResumeAfterPurchase();

  const selectedPlan = plans.find(({ id }) => id === selectedPlanId) ?? plans[0];
  const isBusy = purchase.isRunning || restore.isRunning;

  function renderFooter() {
    if (purchase.incompleteStatus) {
      return (
        <IncompletePurchaseBanner
          status={purchase.incompleteStatus}
          isRetrying={restore.isRunning}
          onRetry={restore.run}
        />
      );
    }
    if (!selectedPlan) return null;
    return (
      <>
        <Button
          label={formatPurchaseLabel(selectedPlan)}
          isLoading={purchase.isRunning}
          isDisabled={isBusy}
          onPress={() => purchase.run(selectedPlan.id)}
        />
        <AppText variant="caption" tone="muted" isCentered>
          {formatRenewalTerms(selectedPlan)}
        </AppText>
      </>
    );
  }

  return (
    <Screen
      title="Wellmet Pro"
      headerLeft={<IconButton icon={X} label="Close" onPress={navigation.goBack} />}
      footer={renderFooter()}
    >
      <PaywallHero {...(feature ? PRO_FEATURE_SUMMARIES[feature] : PRO_SUMMARY)} />
      {status === 'loaded' ? (
        <PlanPicker
          plans={plans}
          selectedPlanId={selectedPlan?.id}
          isDisabled={isBusy || purchase.incompleteStatus !== undefined}
          onSelect={setSelectedPlanId}
        />
      ) : (
        <PlansUnavailable status={status} onRetry={reloadPlans} />
      )}
      <ProFeatureList omittedFeature={feature} />
      <Button
        variant="secondary"
        label="Restore purchases"
        isLoading={restore.isRunning}
        isDisabled={isBusy}
        onPress={restore.run}
      />
      {status !== 'unsupported' && <SubscriptionTerms />}
    </Screen>
  );
}
