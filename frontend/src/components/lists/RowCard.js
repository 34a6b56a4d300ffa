import { StyleSheet } from 'react-native';
import { SPACE } from '../../styles/tokens.js';
import { Row, Tag } from '../ui/index.js';
import { ListCard } from './ListCard.js';
import { ListRow } from './ListRow.js';

/** One ListRow on a card of its own. `tags` holds the props of each Tag under its text. */
export function RowCard({ tags, ...rowProps }) {
  return (
    <ListCard>
      <ListRow {...rowProps}>
        {tags.length > 0 && (
          <Row gap="xs" wrap style={styles.tags}>
            {tags.map((tag) => (
              <Tag key={tag.label} {...tag} />
            ))}
          </Row>
        )}
      </ListRow>
    </ListCard>
  );
}

const styles = StyleSheet.create({ tags: { marginTop: SPACE.xs } });
