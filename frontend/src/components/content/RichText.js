import { parseMarkup } from '@ascentile/rules/markup';
import { memo } from 'react';
import { Column, Row, Text } from '../ui/index.js';
import { Figure } from './Figure.js';
import { Paragraph } from './Paragraph.js';
import { Table } from './Table.js';

function List({ items, start, graphics, textProps }) {
  return (
    <Column role="list" gap="xs">
      {items.map((spans, index) => (
        <Row key={index} role="listitem" align="flex-start">
          <Text {...textProps}>{start === null ? '•' : `${start + index}.`}</Text>
          <Column fill>
            <Paragraph spans={spans} graphics={graphics} {...textProps} />
          </Column>
        </Row>
      ))}
    </Column>
  );
}

function Block({ block, graphics, textProps }) {
  switch (block.type) {
    case 'list':
      return <List {...block} graphics={graphics} textProps={textProps} />;
    case 'table':
      return <Table {...block} graphics={graphics} />;
    case 'figure': {
      const figure = graphics?.figures[block.id];
      return figure ? (
        <Figure figure={figure} alt={block.alt} />
      ) : (
        <Text {...textProps}>{block.alt}</Text>
      );
    }
    default:
      return <Paragraph spans={block.spans} graphics={graphics} {...textProps} />;
  }
}

/** Renders course `text`. Never pass it users' text, which must show as typed. */
export const RichText = memo(function RichText({
  text,
  graphics,
  variant = 'reading',
  ...textProps
}) {
  return (
    <Column gap="md">
      {parseMarkup(text).map((block, index) => (
        <Block
          key={index}
          block={block}
          graphics={graphics}
          textProps={{ variant, ...textProps }}
        />
      ))}
    </Column>
  );
});
