import { useNavigation } from '@react-navigation/native';
import { EmptyState, QueryView } from '../../../components/ui/index.js';
import { useIdentity } from '../../../hooks/useAccount.js';
import { useDashboard } from '../../../hooks/useDashboard.js';
import { TabScreen } from '../../common/TabScreen.js';
import { TestHistory } from '../exam/TestHistory.js';
import { HoursCard } from './HoursCard.js';
import { MasteryCard } from './MasteryCard.js';
import { NextSteps } from './NextSteps.js';
import { PaceCard } from './PaceCard.js';
import { ProjectionCard } from './ProjectionCard.js';
import { RankedTopics } from './RankedTopics.js';
import { StatTiles } from './StatTiles.js';

function EmptyDashboard() {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="stats-chart-outline"
      title="Not enough data"
      message="Your projected score, strengths and weak spots appear here as you answer questions."
      actionLabel="Take the diagnostic"
      onAction={() => navigation.navigate('Diagnostic')}
    />
  );
}

function Dashboard({
  topics,
  totals,
  projection,
  ranking,
  paces,
  weekStart,
  weekMinutes,
  nextSteps,
}) {
  const { profile } = useIdentity();
  if (totals.attemptCount === 0) return <EmptyDashboard />;

  return (
    <>
      <ProjectionCard
        projection={projection}
        attemptCount={totals.attemptCount}
        targetScore={profile.targetScore}
      />
      <StatTiles totals={totals} weekMinutes={weekMinutes} profile={profile} />
      <MasteryCard topics={topics} defaultTopic={ranking.weakest[0]} />
      <NextSteps steps={nextSteps} />
      <RankedTopics title="Weakest topics" topics={ranking.weakest} />
      <RankedTopics title="Strongest topics" topics={ranking.strongest} />
      <HoursCard currentWeekStart={weekStart} profile={profile} />
      <PaceCard paces={paces} />
      <TestHistory />
    </>
  );
}

export function ProgressScreen() {
  const query = useDashboard();
  return (
    <TabScreen>
      <QueryView query={query}>{(dashboard) => <Dashboard {...dashboard} />}</QueryView>
    </TabScreen>
  );
}
