import { addDays } from '@ascentile/rules/time';
import { useState } from 'react';
import { formatDateKey } from '../../utils/dates.js';
import { IconButton, LiveRegion, Row, Sheet, Text } from '../ui/index.js';
import { MonthGrid } from './MonthGrid.js';

const LONGEST_MONTH_DAYS = 31;

const getMonthStart = (date) => `${date.slice(0, 7)}-01`;

/**
 * Picks a date on or after `minDate`. With `endValue`, the days from `value` to it show as selected.
 * Dates are "YYYY-MM-DD" keys.
 */
export function DateSheet({ title, value, endValue = value, minDate, onSelect, onClose, footer }) {
  const [monthStart, setMonthStart] = useState(getMonthStart(value ?? minDate));
  const moveMonth = (dayCount) => setMonthStart(getMonthStart(addDays(monthStart, dayCount)));
  const monthName = formatDateKey(monthStart, 'MMMM yyyy');
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <Row justify="space-between">
        <IconButton
          icon="chevron-back"
          label="Previous month"
          disabled={monthStart <= minDate}
          onPress={() => moveMonth(-1)}
        />
        <LiveRegion text={monthName}>
          <Text weight="semibold">{monthName}</Text>
        </LiveRegion>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          onPress={() => moveMonth(LONGEST_MONTH_DAYS)}
        />
      </Row>
      <MonthGrid
        monthStart={monthStart}
        value={value}
        endValue={endValue}
        minDate={minDate}
        onSelect={onSelect}
      />
    </Sheet>
  );
}
