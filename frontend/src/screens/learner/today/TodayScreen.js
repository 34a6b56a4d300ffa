import { useDeferredValue } from 'react';
import {
  Button,
  Column,
  ErrorNotice,
  ErrorState,
  LoadingState,
  Notice,
  QueryView,
  Text,
} from '../../../components/ui/index.js';
import { useOpenTask } from '../../../hooks/useOpenTask.js';
import { useToday } from '../../../hooks/useToday.js';
import { formatCount } from '../../../utils/format.js';
import { TabScreen } from '../../common/TabScreen.js';
import { PlanProgress } from './PlanProgress.js';
import { TaskList } from './TaskList.js';
import { TodayHero } from './TodayHero.js';
import { LiveTestCard } from '../exam/LiveTestCard.js';
import { MistakesLink } from '../learn/MistakesLink.js';
import { NextSession } from '../tutors/NextSession.js';
import { Reminders } from './Reminders.js';

function HeroMessage({ title, message, children }) {
  return (
    <Column gap="md">
      <Column gap="xs">
        <Text variant="title" color="onHero">
          {title}
        </Text>
        <Text color="heroMuted">{message}</Text>
      </Column>
      {children}
    </Column>
  );
}

function describeWeek(studiedDayCount, daysPerWeek) {
  const goal = formatCount(daysPerWeek, 'study day');
  return studiedDayCount < daysPerWeek
    ? `That makes ${studiedDayCount} of your ${goal} this week.`
    : `You have met this week’s goal of ${goal}.`;
}

function HeroContent({ today, day, openTask, navigation }) {
  const { profile, isExpired, isBuilding, buildPlan } = today;
  const weekSummary = describeWeek(day.planDates.length, profile.daysPerWeek);
  if (isExpired) {
    return (
      <HeroMessage
        title="Pick up where you left off"
        message="Your progress is saved. Subscribe to get a new plan each day."
      >
        <Button
          label="Subscribe"
          variant="hero"
          onPress={() => navigation.navigate('Paywall', { reason: 'expired' })}
        />
      </HeroMessage>
    );
  }
  if (day.isRestDay) {
    return (
      <HeroMessage title="Rest day" message={weekSummary}>
        <Button label="Study anyway" variant="heroOutline" onPress={buildPlan} busy={isBuilding} />
      </HeroMessage>
    );
  }
  if (day.tasks.length === 0)
    return (
      <HeroMessage
        title={`${profile.minutesPerDay} minutes today`}
        message="Choosing what to study."
      />
    );
  return <PlanProgress tasks={day.tasks} weekSummary={weekSummary} openTask={openTask} />;
}

function Plan({ today, day, openTask }) {
  if (day.tasks.length > 0) {
    return (
      <>
        <TaskList tasks={day.tasks} onOpen={openTask.run} />
        {day.isPartialPlan && (
          <Notice
            icon="cloud-offline-outline"
            message="This plan was made without a connection, from the topics saved on this phone."
          />
        )}
      </>
    );
  }
  if (today.isExpired) return <MistakesLink />;
  if (today.buildError) return <ErrorState error={today.buildError} onRetry={today.buildPlan} />;
  return day.isRestDay ? <MistakesLink /> : <LoadingState />;
}

/** What follows the plan. It renders a moment later, so that the tasks appear sooner. */
function LowerSections({ today, day }) {
  const isMounted = useDeferredValue(true, false);
  if (!isMounted) return null;
  return (
    <>
      {day.agenda && <NextSession agenda={day.agenda} />}
      {!today.isExpired && <Reminders profile={today.profile} date={today.date} />}
    </>
  );
}

export function TodayScreen({ navigation }) {
  const today = useToday();
  const openTask = useOpenTask();
  return (
    <TabScreen>
      <QueryView query={today.query}>
        {(day) => (
          <>
            {day.liveTest && <LiveTestCard test={day.liveTest} />}
            <TodayHero {...today}>
              <HeroContent today={today} day={day} openTask={openTask} navigation={navigation} />
            </TodayHero>
            <ErrorNotice error={openTask.error} />
            <Plan today={today} day={day} openTask={openTask} />
            <LowerSections today={today} day={day} />
          </>
        )}
      </QueryView>
    </TabScreen>
  );
}
