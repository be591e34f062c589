import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { ChoiceDialog, ListRow } from '../../components';
import { selectSettings, updateSettings } from '../../redux/settingsSlice';

// setting is a key of the settings record and of the `settings` translations.
export function ChoiceSettingRow({ setting, icon, values }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const currentValue = useSelector(selectSettings)[setting];
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const title = t(`settings.${setting}.title`);
  const getLabel = (value) => t(`settings.${setting}.labels.${value}`);
  const options = values.map((value) => ({
    value,
    label: getLabel(value),
    description: t(`settings.${setting}.hints.${value}`, { defaultValue: '' }),
  }));

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={getLabel(currentValue)}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <ChoiceDialog
          title={title}
          options={options}
          value={currentValue}
          onChange={(value) => dispatch(updateSettings({ [setting]: value }))}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
