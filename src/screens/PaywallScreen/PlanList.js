import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { Banner, Card, ChoiceCard, SelectionIcon, Text } from '../../components';

export function PlanList({
  request: { result: plans, errorCode },
  selectedPlan,
  onSelect,
  onRetry,
}) {
  const { t } = useTranslation();
  const retryActions = [{ label: t('common.tryAgain'), onPress: onRetry }];

  if (errorCode)
    return <Banner message={t(`paywall.errors.${errorCode}`)} actions={retryActions} />;

  if (!plans) {
    return (
      <Card style={styles.loading}>
        <ActivityIndicator aria-label={t('paywall.loadingPlans')} />
        <Text color="textSecondary">{t('paywall.loadingPlans')}</Text>
      </Card>
    );
  }

  if (plans.length === 0)
    return <Banner tone="info" message={t('paywall.noPlans')} actions={retryActions} />;

  return (
    <View role="radiogroup" style={styles.plans}>
      {plans.map((plan) => (
        <ChoiceCard
          key={plan.id}
          aria-label={`${t(`paywall.periods.${plan.period}`)}, ${plan.price}`}
          leading={<SelectionIcon isSelected={plan === selectedPlan} />}
          title={t(`paywall.periods.${plan.period}`)}
          trailing={<Text variant="titleSmall">{plan.price}</Text>}
          isSelected={plan === selectedPlan}
          onPress={() => onSelect(plan.id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  loading: { minHeight: 132, alignItems: 'center', justifyContent: 'center' },
  plans: { gap: 8 },
});
