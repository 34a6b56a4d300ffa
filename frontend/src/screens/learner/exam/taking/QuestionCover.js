import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../../components/ui/index.js';
import { useColors } from '../../../../styles/theme.js';

/** Hides the test while the app is inactive, as under the app switcher or Control Centre. */
export function QuestionCover() {
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: useColors().page }]}>
      <EmptyState
        icon="eye-off-outline"
        title="Your test is still running"
        message="Come straight back. Leaving the app counts as a pause."
      />
    </View>
  );
}
