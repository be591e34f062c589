import { useState } from 'react';

import { Button, Sheet, SheetContent, SheetFooter, Text, useFormatter } from '../../components';
import { RangeCalendar } from './RangeCalendar';

function DateRangeForm({ dateRange: initialDateRange, onChange, onDismiss }) {
  const { t, formatDateRange } = useFormatter();
  const [dateRange, setDateRange] = useState(initialDateRange);
  // The first date pressed, until a second press completes the range.
  const [anchorDate, setAnchorDate] = useState(null);

  function selectDate(date) {
    const [startDate, endDate] = [anchorDate ?? date, date].sort();
    setDateRange({ startDate, endDate });
    setAnchorDate(anchorDate ? null : date);
  }

  function applyDateRange() {
    onChange(dateRange);
    onDismiss();
  }

  return (
    <>
      <SheetContent>
        <Text color="textSecondary">
          {dateRange ? formatDateRange(dateRange) : t('history.chooseDatesHint')}
        </Text>
        <RangeCalendar dateRange={dateRange} onPressDate={selectDate} />
      </SheetContent>
      <SheetFooter>
        <Button label={t('history.applyDates')} disabled={!dateRange} onPress={applyDateRange} />
      </SheetFooter>
    </>
  );
}

export function DateRangeSheet({ isVisible, ...formProps }) {
  const { t } = useFormatter();

  return (
    <Sheet isVisible={isVisible} title={t('history.chooseDates')} onDismiss={formProps.onDismiss}>
      <DateRangeForm {...formProps} />
    </Sheet>
  );
}
