import { ESSAY_DURATION_MS } from '@ascentile/rules/essays';
import { MINUTE_MS } from '@ascentile/rules/time';
import { CardList } from '../../../components/lists/CardList.js';
import {
  Card,
  Column,
  EmptyState,
  Icon,
  Notice,
  Row,
  Tag,
  Text,
  Touchable,
} from '../../../components/ui/index.js';
import { useEssayPrompts } from '../../../hooks/useEssays.js';
import { StackScreen } from '../../common/StackScreen.js';

function PromptCard({ prompt: { title, text, isAnswered, hasDraft }, onPress }) {
  return (
    <Touchable onPress={onPress}>
      <Card>
        <Row>
          <Column fill gap="xs">
            <Row wrap>
              <Text weight="semibold">{title}</Text>
              {hasDraft && <Tag tone="muted" label="Draft" />}
              {isAnswered && <Tag tone="right" icon="checkmark" label="Written" />}
            </Row>
            <Text variant="small" color="muted" numberOfLines={2} aria-hidden>
              {text.split('\n').at(-1)}
            </Text>
          </Column>
          <Icon name="chevron-forward" color="muted" />
        </Row>
      </Card>
    </Touchable>
  );
}

export function EssayPromptsScreen({ navigation }) {
  const query = useEssayPrompts();
  const openEditor = ({ id, title, text }) =>
    navigation.replace('WriteEssay', { prompt: { id, title, text } });
  return (
    <StackScreen title="Choose an argument" scroll={false}>
      <CardList
        query={query}
        items={query.data}
        renderCard={(prompt) => <PromptCard prompt={prompt} onPress={() => openEditor(prompt)} />}
        header={
          query.data?.length > 0 && (
            <Notice
              tone="brand"
              icon="timer-outline"
              message={`A ${ESSAY_DURATION_MS / MINUTE_MS}-minute timer starts when you choose, and pauses if you leave. Your draft is saved as you type.`}
            />
          )
        }
        empty={
          <EmptyState
            icon="document-text-outline"
            title="No arguments to write about"
            message="This course has no essay prompts yet."
            actionLabel="Go back"
            onAction={navigation.goBack}
          />
        }
      />
    </StackScreen>
  );
}
