import { useNavigation } from '@react-navigation/native';
import { IconButton } from '../../../components/ui/index.js';
import { useLocalQuery } from '../../../hooks/useQueries.js';
import { countUnreadMessages } from '../../../offline/conversations.js';

export function MessagesButton() {
  const navigation = useNavigation();
  const { data: unreadCount = 0 } = useLocalQuery(['unreadMessages'], countUnreadMessages);
  return (
    <IconButton
      icon="chatbubble-ellipses-outline"
      label={unreadCount > 0 ? `Messages, ${unreadCount} unread` : 'Messages'}
      count={unreadCount}
      onPress={() => navigation.navigate('Messages')}
    />
  );
}
