import { Column, Icon, Row, Text } from '../../../components/ui/index.js';

/** One fact beside its icon. Renders nothing when `text` is empty. */
export function DetailLine({ icon, text }) {
  if (text === '') return null;
  return (
    <Row align="flex-start">
      <Icon name={icon} size={18} color="muted" />
      <Column fill>
        <Text variant="small" color="muted">
          {text}
        </Text>
      </Column>
    </Row>
  );
}
