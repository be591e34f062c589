import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ChoiceDialog, IconTile, ListRow } from '../../components';
import {
  CHARTED_SET_IDS,
  MIN_WEAK_SPOT_ATTEMPT_COUNT,
  WEAK_SPOT_COUNT,
} from '../../domain/chartedSets';
import { selectAvailableSetIds } from '../../redux/chartedSetSelectors';

function ChartedSetDialog({ athleteIds, ...dialogProps }) {
  const { t } = useTranslation();
  const availableSetIds = useSelector((state) => selectAvailableSetIds(state, athleteIds));
  const unavailableHint = t('chartedSets.needsData', {
    attemptCount: MIN_WEAK_SPOT_ATTEMPT_COUNT,
    spotCount: WEAK_SPOT_COUNT,
  });

  const options = [null, ...CHARTED_SET_IDS].map((setId) => {
    const disabled = setId !== null && !availableSetIds.includes(setId);
    return {
      value: setId,
      label: t(`chartedSets.names.${setId ?? 'none'}`),
      description: disabled ? unavailableHint : t(`chartedSets.hints.${setId ?? 'none'}`),
      disabled,
    };
  });

  return <ChoiceDialog title={t('chartedSets.title')} options={options} {...dialogProps} />;
}

export function ChartedSetRow({ athleteIds, value, onChange, style }) {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <>
      <ListRow
        leading={<IconTile icon="format-list-numbered" />}
        title={t('chartedSets.title')}
        description={t('chartedSets.description')}
        value={t(`chartedSets.names.${value ?? 'none'}`)}
        onPress={() => setIsDialogOpen(true)}
        style={style}
      />
      {isDialogOpen && (
        <ChartedSetDialog
          athleteIds={athleteIds}
          value={value}
          onChange={onChange}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
