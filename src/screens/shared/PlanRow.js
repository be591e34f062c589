import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Icon, ListRow, useIsPremium } from '../../components';

// Shows the current plan and opens the Paywall. freeProps apply to the row of the free plan.
export function PlanRow(freeProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rowProps = useIsPremium()
    ? { title: t('plan.premium'), description: t('plan.premiumDescription') }
    : { title: t('plan.free'), ...freeProps };

  return (
    <ListRow
      leading={<Icon name="star-four-points" color="primary" />}
      onPress={() => navigation.navigate('Paywall')}
      {...rowProps}
    />
  );
}
