import { useState } from 'react';
import { Chip } from '../../../components/forms/Chip.js';
import { Row } from '../../../components/ui/index.js';
import { formatTime } from '../../../utils/dates.js';

const COLLAPSED_CHIP_COUNT = 8;

/** One tutor's `slots` on one day. */
export function SlotChips({ tutor, slots, onSelect }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isExpanded && slots.length > COLLAPSED_CHIP_COUNT;
  const visibleSlots = isCollapsed ? slots.slice(0, COLLAPSED_CHIP_COUNT - 1) : slots;
  return (
    <Row wrap>
      {visibleSlots.map((slot) => (
        <Chip
          key={slot.id}
          label={formatTime(slot.startsAt)}
          aria-label={`${formatTime(slot.startsAt)} with ${tutor.displayName}`}
          onPress={() => onSelect(tutor, slot)}
        />
      ))}
      {isCollapsed && (
        <Chip
          label={`${slots.length - visibleSlots.length} more`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Row>
  );
}
