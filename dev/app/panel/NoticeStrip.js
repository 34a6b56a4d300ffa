import { ListRow } from '@ascentile/frontend/src/components/lists/ListRow.js';
import { Column, IconButton, Row } from '@ascentile/frontend/src/components/ui/index.js';
import { SPACE } from '@ascentile/frontend/src/styles/tokens.js';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { devStore } from '../devStore.js';

/** Shows the latest notice of the browser's Notifier, as a phone shows a banner. */
export function NoticeStrip() {
  const notice = useStore(devStore, ({ notices }) => notices.at(-1));
  if (!notice) return null;
  return (
    <Row role="region" aria-label="Notification" style={styles.strip}>
      <Column fill>
        <ListRow
          icon="notifications-outline"
          title={notice.title}
          subtitle={notice.body}
          onPress={notice.open}
        />
      </Column>
      <IconButton icon="close" label="Dismiss" onPress={notice.dismiss} />
    </Row>
  );
}

const styles = StyleSheet.create({ strip: { paddingLeft: SPACE.lg } });
