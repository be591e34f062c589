import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../../components';
import { useServices } from '../../services/ServicesContext';

export function useManageSubscription() {
  const { t } = useTranslation();
  const { billing } = useServices();
  const showSnackbar = useSnackbar();

  return () => billing.openManage().catch(() => showSnackbar(t('plan.manageFailed')));
}
