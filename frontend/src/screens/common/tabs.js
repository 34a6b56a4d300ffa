export const TABS = {
  learner: [
    { route: 'Today', label: 'Today', icon: 'today' },
    { route: 'Learn', label: 'Learn', icon: 'book' },
    { route: 'Exam', label: 'Exam', icon: 'timer' },
    { route: 'Tutors', label: 'Tutors', icon: 'people' },
    { route: 'Progress', label: 'Progress', icon: 'stats-chart' },
  ],
  tutor: [
    { route: 'Today', label: 'Today', icon: 'today' },
    { route: 'Availability', label: 'Availability', icon: 'calendar' },
    { route: 'Grading', label: 'Grading', icon: 'create' },
    { route: 'Inbox', label: 'Inbox', icon: 'chatbubbles' },
  ],
};

/** Shows a tab without growing the stack. Today stays beneath it, so Back leads there. */
export function openTab(navigation, name) {
  const [today] = navigation.getState().routes;
  const routes = name === today.name ? [today] : [today, { name }];
  navigation.reset({ index: routes.length - 1, routes });
}
