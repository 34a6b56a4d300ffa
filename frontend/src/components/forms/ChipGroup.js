import { Column, Row, Text } from '../ui/index.js';
import { Chip } from './Chip.js';

/** Picks any number of `options`, which are `{ value, label }`. */
export function ChipGroup({ label, options, values, onChange }) {
  const toggleValue = (value) =>
    onChange(
      values.includes(value) ? values.filter((other) => other !== value) : [...values, value],
    );
  return (
    <Column gap="xs">
      <Text variant="small" weight="semibold">
        {label}
      </Text>
      <Row wrap role="group" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="checkbox"
            label={option.label}
            selected={values.includes(option.value)}
            onPress={() => toggleValue(option.value)}
          />
        ))}
      </Row>
    </Column>
  );
}
