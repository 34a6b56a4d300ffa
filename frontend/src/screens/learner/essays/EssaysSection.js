import { MINUTE_MS } from '@ascentile/rules/time';
import { useNavigation } from '@react-navigation/native';
import { Button, Card, QueryView, SectionTitle } from '../../../components/ui/index.js';
import { useEssayList, useStartEssay } from '../../../hooks/useEssays.js';
import { useNow } from '../../../hooks/useNow.js';
import { DraftCard, EssayCard } from './EssayCard.js';
import { NoEssays } from './NoEssays.js';

const SHOWN_ESSAY_COUNT = 3;

function LatestEssays({ drafts, essays }) {
  const now = useNow(MINUTE_MS);
  const start = useStartEssay();
  return (
    <>
      {drafts.map((draft) => (
        <DraftCard key={draft.prompt.id} draft={draft} />
      ))}
      {essays.slice(0, SHOWN_ESSAY_COUNT).map((essay) => (
        <EssayCard key={essay.id} essay={essay} now={now} />
      ))}
      <Button label="Write an essay" icon="create-outline" variant="outline" onPress={start.run} />
    </>
  );
}

export function EssaysSection() {
  const navigation = useNavigation();
  const { query, isEmpty } = useEssayList();
  return (
    <>
      <SectionTitle
        title="Essays"
        actionLabel={isEmpty ? undefined : 'All essays'}
        onAction={() => navigation.navigate('Essays')}
      />
      <QueryView query={query}>
        {(list) =>
          isEmpty ? (
            <Card>
              <NoEssays />
            </Card>
          ) : (
            <LatestEssays {...list} />
          )
        }
      </QueryView>
    </>
  );
}
