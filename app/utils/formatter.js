import {
  DAY_MS,
  formatDateKey,
  getDateKeyStartMs,
  HOUR_MS,
  MINUTE_MS,
} from '@pathchitra/functions/domain';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { bn } from 'date-fns/locale/bn';
import { enUS } from 'date-fns/locale/en-US';
import { parseISO } from 'date-fns/parseISO';

import { localizeDigits, localizeNumber } from './numbers.js';

const DATE_LOCALES = { bn, en: enUS };

// Bangla names the part of the day before a 12-hour time: সকাল ১০:০৫.
const DAY_PERIODS = [
  { name: 'night', endHour: 4 },
  { name: 'dawn', endHour: 6 },
  { name: 'morning', endHour: 12 },
  { name: 'noon', endHour: 15 },
  { name: 'afternoon', endHour: 18 },
  { name: 'evening', endHour: 20 },
  { name: 'night', endHour: 24 },
];

const DURATION_UNITS = [
  { name: 'days', unitMs: DAY_MS },
  { name: 'hours', unitMs: HOUR_MS },
  { name: 'minutes', unitMs: MINUTE_MS },
  { name: 'seconds', unitMs: 1000 },
];

// date-fns formats in the phone's zone, so it gets the Bangladesh date as a local calendar date.
function toCalendarDate(epochMs) {
  return parseISO(formatDateKey(epochMs));
}

/** Returns the formatting functions of `language`. Every date and time is Bangladesh time. */
export function createFormatter(t, language, clock) {
  const formatDigits = (text) => localizeDigits(text, language);
  const formatNumber = (value, fractionDigits) => localizeNumber(value, language, fractionDigits);

  function formatDatePattern(epochMs, patternName) {
    const pattern = t(`format.datePattern.${patternName}`);
    const options = { locale: DATE_LOCALES[language] };
    const text = format(toCalendarDate(epochMs), pattern, options);
    // The Bangla locale of date-fns ends the name of Thursday with a space.
    return formatDigits(text.replace(/ (?=,|$)/, ''));
  }

  function formatTime(epochMs) {
    const timeOfDayMs = epochMs - getDateKeyStartMs(formatDateKey(epochMs));
    const hour = Math.floor(timeOfDayMs / HOUR_MS);
    const minute = Math.floor((timeOfDayMs % HOUR_MS) / MINUTE_MS);
    const period = DAY_PERIODS.find(({ endHour }) => hour < endHour);
    return t('format.time', {
      hour,
      hour12: hour % 12 || 12,
      minute: formatDigits(String(minute).padStart(2, '0')),
      period: t(`format.dayPeriod.${period.name}`),
    });
  }

  function formatRelativeDate(epochMs) {
    const today = toCalendarDate(clock.now());
    const date = toCalendarDate(epochMs);
    const dayCount = differenceInCalendarDays(today, date);
    if (dayCount === 0) return t('common.today');
    if (dayCount === 1) return t('common.yesterday');
    if (dayCount > 1 && dayCount < 7) return formatDatePattern(epochMs, 'weekday');
    return formatDatePattern(
      epochMs,
      date.getFullYear() === today.getFullYear() ? 'short' : 'full',
    );
  }

  function formatDuration(durationMs) {
    const unit = DURATION_UNITS.find(({ unitMs }) => durationMs >= unitMs) ?? DURATION_UNITS.at(-1);
    return t(`format.${unit.name}`, { count: Math.round(durationMs / unit.unitMs) });
  }

  function formatAge(epochMs) {
    const ageMs = clock.now() - epochMs;
    if (ageMs < MINUTE_MS) return t('format.justNow');
    return t('format.ago', { duration: formatDuration(ageMs) });
  }

  function formatDistance(distanceM) {
    if (Math.round(distanceM) < 1000) return t('format.meters', { value: Math.round(distanceM) });
    return t('format.kilometers', { value: formatNumber(distanceM / 1000, 1) });
  }

  return {
    formatAge,
    formatCoordinates: ({ lat, lng }) => formatDigits(`${lat.toFixed(5)}, ${lng.toFixed(5)}`),
    formatDate: (epochMs) => formatDatePattern(epochMs, 'full'),
    formatDateTime: (epochMs) => `${formatDatePattern(epochMs, 'full')}, ${formatTime(epochMs)}`,
    formatDigits,
    formatDistance,
    formatDuration,
    formatEiin: (eiin) => t('common.eiin', { eiin: formatDigits(eiin) }),
    formatLongDate: (epochMs) => formatDatePattern(epochMs, 'long'),
    formatMonth: (epochMs) => formatDatePattern(epochMs, 'month'),
    formatMonthName: (epochMs) => formatDatePattern(epochMs, 'monthName'),
    formatNumber,
    formatPhone: (phone) => formatDigits(phone.replace(/^\+88(\d{5})(\d{6})$/, '$1 $2')),
    formatRelativeDateTime: (epochMs) => `${formatRelativeDate(epochMs)}, ${formatTime(epochMs)}`,
    formatShortDate: (epochMs) => formatDatePattern(epochMs, 'short'),
    formatTime,
    getName: ({ name, nameBn }) => (language === 'bn' && nameBn) || name,
  };
}
