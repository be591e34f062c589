import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Banner, Button, Text, useFormatter, useIsPremium } from '../../components';
import { selectEntitlement } from '../../redux/entitlementSlice';
import { purchasePlan, restorePurchases } from '../../redux/premiumThunks';
import { useServices } from '../../services/ServicesContext';
import { useManageSubscription } from '../shared/useManageSubscription';
import { PaywallLayout } from './PaywallLayout';
import { PlanList } from './PlanList';
import { useBillingRequest } from './useBillingRequest';

// Shown only while the user is not Premium, so a result means that nothing was granted.
function TransactionBanner({ request: { type, result, errorCode }, onRetry }) {
  const { t } = useTranslation();

  if (result)
    return <Banner tone="info" message={t(`paywall.notGranted.${type}`)} style={styles.banner} />;
  if (!errorCode) return null;

  const isTimeout = errorCode === 'timeout';
  const message =
    isTimeout && type === 'purchase'
      ? t('paywall.purchaseTimeout')
      : t(`paywall.errors.${errorCode}`);

  return (
    <Banner
      tone={errorCode === 'cancelled' ? 'info' : 'error'}
      message={message}
      actions={isTimeout ? [{ label: t('common.tryAgain'), onPress: onRetry }] : []}
      style={styles.banner}
    />
  );
}

function PremiumOffer() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { billing } = useServices();
  const [plansRequest, sendPlansRequest] = useBillingRequest();
  const [transaction, sendTransaction] = useBillingRequest();
  const [selectedPlanId, setSelectedPlanId] = useState(null);
  const plans = plansRequest.result ?? [];
  const plan = plans.find(({ id }) => id === selectedPlanId) ?? plans[0];

  const loadPlans = useCallback(
    () => sendPlansRequest('plans', () => billing.getPlans()),
    [billing, sendPlansRequest],
  );
  const startPurchase = () => sendTransaction('purchase', () => dispatch(purchasePlan(plan.id)));
  const startRestore = () => sendTransaction('restore', () => dispatch(restorePurchases()));
  const getButtonState = (type) => ({
    isLoading: transaction.isPending && transaction.type === type,
    disabled: transaction.isPending,
  });

  useEffect(() => {
    loadPlans();
  }, [loadPlans]);

  const footer = (
    <>
      <TransactionBanner
        request={transaction}
        onRetry={transaction.type === 'purchase' ? startPurchase : startRestore}
      />
      {plan && (
        <Button
          label={t(`paywall.subscribe.${plan.period}`, { price: plan.price })}
          onPress={startPurchase}
          {...getButtonState('purchase')}
        />
      )}
      <Button
        variant="text"
        isSmall
        label={t('paywall.restore')}
        onPress={startRestore}
        {...getButtonState('restore')}
      />
      {plan && (
        <Text variant="caption" color="textSecondary" align="center" isCompact>
          {t('paywall.terms')}
        </Text>
      )}
    </>
  );

  return (
    <PaywallLayout footer={footer}>
      <PlanList
        request={plansRequest}
        selectedPlan={plan}
        onSelect={setSelectedPlanId}
        onRetry={loadPlans}
      />
    </PaywallLayout>
  );
}

function PremiumStatus({ onDone }) {
  const { t, formatFullDate } = useFormatter();
  const { expiresAt } = useSelector(selectEntitlement);
  const manageSubscription = useManageSubscription();

  const footer = (
    <>
      <Button label={t('common.done')} onPress={onDone} />
      <Button variant="text" isSmall label={t('plan.manage')} onPress={manageSubscription} />
    </>
  );

  return (
    <PaywallLayout footer={footer}>
      <Banner tone="success" message={t('paywall.active')} />
      {expiresAt && (
        <Text color="textSecondary" align="center">
          {t('paywall.paidUntil', { date: formatFullDate(expiresAt) })}
        </Text>
      )}
    </PaywallLayout>
  );
}

export function PaywallScreen({ navigation }) {
  return useIsPremium() ? <PremiumStatus onDone={() => navigation.goBack()} /> : <PremiumOffer />;
}

const styles = StyleSheet.create({
  banner: { marginBottom: 8 },
});
