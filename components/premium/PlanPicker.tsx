import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { RadioRow } from '@/components/ui/RadioRow';
import { subscriptionStrings } from '@/constants/strings/subscription';
import { CHROME_MAX_FONT_SCALE, SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import type { Plan, PlanId } from '@/services/billing';

interface PlanPickerProps {
  plans: Plan[];
  value: PlanId;
  isDisabled: boolean;
  onChange: (planId: PlanId) => void;
}

export function PlanPicker({ plans, value, isDisabled, onChange }: PlanPickerProps): ReactElement {
  const { colors } = useTheme();
  const { formatPrice } = useFormatter();
  return (
    <View role="radiogroup" aria-label={subscriptionStrings.plansLabel} style={{ gap: SPACING.md }}>
      {plans.map((plan) => {
        const isSelected = plan.id === value;
        const name = subscriptionStrings.planNames[plan.id];
        const price = formatPrice(plan.price, plan.currencyCode);
        const monthlyPrice = subscriptionStrings.perMonth(
          formatPrice(plan.monthlyEquivalent, plan.currencyCode),
        );
        return (
          <Card
            key={plan.id}
            isFlush
            tone={isSelected ? 'accent' : undefined}
            style={isSelected && { borderColor: colors.accent }}
          >
            <RadioRow
              aria-label={`${name}, ${price}, ${monthlyPrice}`}
              title={name}
              subtitle={monthlyPrice}
              trailing={
                <AppText variant="heading" maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}>
                  {price}
                </AppText>
              }
              isSelected={isSelected}
              isDisabled={isDisabled}
              onPress={() => onChange(plan.id)}
            />
          </Card>
        );
      })}
    </View>
  );
}
