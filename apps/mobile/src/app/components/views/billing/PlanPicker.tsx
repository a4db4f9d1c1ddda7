import { getYearlySavingsPercent, type PlanId, type SubscriptionPlan } from '@wellmet/core';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../../theme';
import { PressableScale } from '../../ui/buttons/PressableScale';
import { RadioIndicator } from '../../ui/controls/RadioGroup';
import { AppText } from '../../ui/elements/AppText';
import { Badge } from '../../ui/elements/Badge';
import { formatPlanPrice, formatPlanTitle } from './plan-text';

interface PlanPickerProps {
  plans: SubscriptionPlan[];
  selectedPlanId?: PlanId;
  isDisabled: boolean;
  onSelect(planId: PlanId): void;
}

export function PlanPicker({ plans, selectedPlanId, isDisabled, onSelect }: PlanPickerProps) {
  const savingsPercent = getYearlySavingsPercent(plans);
  return (
    <View role="radiogroup" aria-label="Plan" style={styles.plans}>
      {plans.map((plan) => {
        const isSelected = plan.id === selectedPlanId;
        return (
          <PressableScale
            key={plan.id}
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onSelect(plan.id)}
            style={[styles.plan, isSelected && styles.selectedPlan]}
          >
            <RadioIndicator isSelected={isSelected} />
            <View style={styles.content}>
              <View style={styles.text}>
                <AppText variant="small" tone="muted">
                  {formatPlanTitle(plan)}
                </AppText>
                <AppText variant="bodyStrong">{formatPlanPrice(plan)}</AppText>
              </View>
              {plan.id === 'yearly' && savingsPercent > 0 && (
                <Badge label={`Save ${savingsPercent}%`} tone="success" />
              )}
            </View>
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  plans: { gap: spacing.sm },
  plan: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedPlan: { borderColor: colors.light },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  text: { flexShrink: 1 },
});
