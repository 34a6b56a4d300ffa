import { Card, SectionTitle, Text } from '../../../components/ui/index.js';

/** A titled card of a user's own `text`. Renders nothing when that is empty. */
export function TextSection({ title, text }) {
  if (text === '') return null;
  return (
    <>
      <SectionTitle title={title} />
      <Card>
        <Text selectable>{text}</Text>
      </Card>
    </>
  );
}
