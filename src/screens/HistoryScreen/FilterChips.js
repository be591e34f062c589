import { useState } from 'react';
import { useSelector } from 'react-redux';

import {
  Chip,
  ChipRow,
  ChoiceSheet,
  IconTile,
  SessionTypeIcon,
  useFormatter,
} from '../../components';
import { REP_KINDS } from '../../domain/kinds';
import {
  selectArchivedAthletes,
  selectAthlete,
  selectUnarchivedAthletes,
} from '../../redux/athleteSelectors';
import { createAthleteOption } from '../shared/athleteOptions';
import { DateRangeSheet } from './DateRangeSheet';

const PRESET_DAY_COUNTS = [7, 30, 90, 365];
const CUSTOM_RANGE = 'custom';

// The chip shows the label of the selected option unless label is given.
function FilterChip({ label, athlete, ...sheetProps }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectedOption = sheetProps.options.find((option) => option.value === sheetProps.value);

  return (
    <>
      <Chip
        variant="appBar"
        label={label ?? selectedOption.label}
        accessibilityHint={sheetProps.title}
        athlete={athlete}
        trailingIcon="chevron-down"
        onPress={() => setIsSheetVisible(true)}
      />
      <ChoiceSheet
        isVisible={isSheetVisible}
        onDismiss={() => setIsSheetVisible(false)}
        {...sheetProps}
      />
    </>
  );
}

function AthleteFilterChip({ athleteId, onChange }) {
  const { t } = useFormatter();
  const athletes = [
    ...useSelector(selectUnarchivedAthletes),
    ...useSelector(selectArchivedAthletes),
  ];
  const athlete = useSelector((state) => selectAthlete(state, athleteId));
  const options = [
    { value: null, label: t('history.allAthletes'), leading: <IconTile icon="account-group" /> },
    ...athletes.map((option) => createAthleteOption(option, t)),
  ];

  return (
    <FilterChip
      title={t('history.athlete')}
      athlete={athlete}
      options={options}
      value={athleteId}
      onChange={onChange}
    />
  );
}

function KindFilterChip({ kind, onChange }) {
  const { t } = useFormatter();
  const options = [null, ...REP_KINDS].map((value) => ({
    value,
    label: value ? t(`sessionTypes.${value}`) : t('history.allKinds'),
    leading: (
      <IconTile>
        <SessionTypeIcon type={value ?? 'mixed'} />
      </IconTile>
    ),
  }));

  return <FilterChip title={t('fields.kind')} options={options} value={kind} onChange={onChange} />;
}

function DateFilterChip({ selection: { presetDayCount, customDateRange }, onChange }) {
  const { t, formatDateRange } = useFormatter();
  const [isCalendarVisible, setIsCalendarVisible] = useState(false);
  const options = [
    { value: null, label: t('history.allTime') },
    ...PRESET_DAY_COUNTS.map((count) => ({ value: count, label: t('counts.days', { count }) })),
    { value: CUSTOM_RANGE, label: t('history.chooseDates') },
  ];

  function selectOption(value) {
    if (value === CUSTOM_RANGE) setIsCalendarVisible(true);
    else onChange({ presetDayCount: value, customDateRange: null });
  }

  return (
    <>
      <FilterChip
        title={t('history.dateRange')}
        label={customDateRange && formatDateRange(customDateRange)}
        options={options}
        value={customDateRange ? CUSTOM_RANGE : presetDayCount}
        onChange={selectOption}
      />
      <DateRangeSheet
        isVisible={isCalendarVisible}
        dateRange={customDateRange}
        onChange={(dateRange) => onChange({ presetDayCount: null, customDateRange: dateRange })}
        onDismiss={() => setIsCalendarVisible(false)}
      />
    </>
  );
}

export function FilterChips({ filter, selection, hasAthleteChip, onChange }) {
  return (
    <ChipRow>
      {hasAthleteChip && (
        <AthleteFilterChip
          athleteId={filter.athleteId}
          onChange={(athleteId) => onChange({ athleteId })}
        />
      )}
      <KindFilterChip kind={filter.kind} onChange={(kind) => onChange({ kind })} />
      <DateFilterChip selection={selection} onChange={onChange} />
    </ChipRow>
  );
}
