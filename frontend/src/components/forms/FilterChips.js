import { Row } from '../ui/index.js';
import { Chip } from './Chip.js';

/** `options` are `{ value, label }`. */
export function FilterChips({ label, options, value, onChange }) {
  return (
    <Row role="radiogroup" aria-label={label} wrap>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}
