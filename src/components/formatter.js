import { DateTime } from 'luxon';

import { roundHalfUp } from '../domain/statistics';
import { convertFromYards } from '../domain/units';

const NO_DATA_TEXT = '—';

// A measure names how a stored value is displayed.
const MEASURES = {
  count: { decimalCount: 0 },
  rating: { decimalCount: 1 },
  percentage: { decimalCount: 0, unit: 'percent' },
  time: { decimalCount: 2, unit: 'seconds' },
  timeDeviation: { decimalCount: 2, unit: 'seconds', prefix: '±' },
  distance: { decimalCount: 1, minDecimalCount: 0, isDistance: true },
  averageDistance: { decimalCount: 1, isDistance: true },
  distanceDeviation: { decimalCount: 1, isDistance: true, prefix: '±' },
};

const MONTH_AND_DAY = { month: 'short', day: 'numeric' };
const DAYS_SHOWN_AS_WEEKDAY = 7;

export function joinTexts(texts, separator = ' · ') {
  return texts.filter(Boolean).join(separator);
}

export function createWordFigure(label, word) {
  return { label, text: word ?? NO_DATA_TEXT, isWord: true };
}

function capitalizeText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function createValueFormatter({ t, locale, units }) {
  const numberFormats = {};

  function formatNumber(number, measure) {
    const { decimalCount, minDecimalCount = decimalCount } = MEASURES[measure];
    numberFormats[measure] ??= new Intl.NumberFormat(locale, {
      minimumFractionDigits: minDecimalCount,
      maximumFractionDigits: decimalCount,
    });
    return numberFormats[measure].format(roundHalfUp(number, decimalCount));
  }

  // Returns { text, unit }, such as { text: '44', unit: 'yd' }.
  function formatParts(value, measure) {
    if (value === null) return { text: NO_DATA_TEXT, unit: '' };
    const { isDistance, prefix = '' } = MEASURES[measure];
    const unit = isDistance ? units : MEASURES[measure].unit;
    const number = isDistance ? convertFromYards(value, units) : value;
    return { text: prefix + formatNumber(number, measure), unit: unit ? t(`units.${unit}`) : '' };
  }

  function formatValue(value, measure) {
    const { text, unit } = formatParts(value, measure);
    return joinTexts([text, unit], measure === 'percentage' ? '' : ' ');
  }

  return {
    formatParts,
    formatValue,
    formatOptionalValue: (value, measure) => (value === null ? null : formatValue(value, measure)),
    createFigure: (label, value, measure) => ({ label, ...formatParts(value, measure) }),
  };
}

// Each function takes an ISO date or timestamp.
function createDateFormatter({ t, locale, today }) {
  const parseDateTime = (isoText) => DateTime.fromISO(isoText, { locale });
  const todayStart = parseDateTime(today);

  function formatWithYearIfNeeded(isoText, options) {
    const dateTime = parseDateTime(isoText);
    return dateTime.toLocaleString(
      dateTime.year === todayStart.year ? options : { ...options, year: 'numeric' },
    );
  }

  const formatDate = (isoText) => formatWithYearIfNeeded(isoText, MONTH_AND_DAY);

  function formatDay(isoText) {
    const dayStart = parseDateTime(isoText).startOf('day');
    const dayCount = Math.round(todayStart.diff(dayStart).as('days'));
    if (dayCount === 0) return t('dates.today');
    if (dayCount === 1) return t('dates.yesterday');
    if (dayCount < 0 || dayCount >= DAYS_SHOWN_AS_WEEKDAY) return formatDate(isoText);
    return capitalizeText(dayStart.toLocaleString({ weekday: 'long' }));
  }

  return {
    formatDate,
    formatDay,
    formatDateRange: ({ startDate, endDate }) =>
      [...new Set([startDate, endDate])].map(formatDate).join(' – '),
    formatMonthDay: (isoText) => parseDateTime(isoText).toLocaleString(MONTH_AND_DAY),
    formatFullDate: (isoText) => parseDateTime(isoText).toLocaleString(DateTime.DATE_MED),
    formatMonth: (isoText) => capitalizeText(formatWithYearIfNeeded(isoText, { month: 'long' })),
    formatShortMonth: (isoText) => parseDateTime(isoText).toLocaleString({ month: 'short' }),
    formatTimeOfDay: (isoText) => parseDateTime(isoText).toLocaleString(DateTime.TIME_SIMPLE),
  };
}

export function createFormatter({ t, locale, units, today }) {
  return {
    t,
    locale,
    units,
    ...createValueFormatter({ t, locale, units }),
    ...createDateFormatter({ t, locale, today }),
  };
}
