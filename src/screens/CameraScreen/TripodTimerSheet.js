import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import {
  Button,
  SectionLabel,
  SegmentedControl,
  Sheet,
  SheetContent,
  SheetFooter,
  Text,
} from '../../components';
import { selectSettings, updateSettings } from '../../redux/settingsSlice';

const VALUES_BY_SETTING = { countdownSec: [null, 5, 10, 20], autoStopSec: [null, 10, 15, 30] };

export function TripodTimerSheet({ isVisible, onDismiss }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const settings = useSelector(selectSettings);

  function createOption(setting, value) {
    const label = value === null ? t('camera.off') : t('camera.seconds', { value });
    return { value, label, accessibilityLabel: `${t(`camera.${setting}`)}: ${label}` };
  }

  return (
    <Sheet isVisible={isVisible} title={t('camera.timer')} onDismiss={onDismiss}>
      <SheetContent>
        <Text color="textSecondary">{t('camera.timerHint')}</Text>
        {Object.entries(VALUES_BY_SETTING).map(([setting, values]) => (
          <Fragment key={setting}>
            <SectionLabel>{t(`camera.${setting}`)}</SectionLabel>
            <SegmentedControl
              label={t(`camera.${setting}`)}
              options={values.map((value) => createOption(setting, value))}
              value={settings[setting]}
              onChange={(value) => dispatch(updateSettings({ [setting]: value }))}
            />
          </Fragment>
        ))}
      </SheetContent>
      <SheetFooter>
        <Button label={t('common.done')} onPress={onDismiss} />
      </SheetFooter>
    </Sheet>
  );
}
