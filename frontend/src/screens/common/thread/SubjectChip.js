import { View } from 'react-native';
import { Icon, Text, Touchable } from '../../../components/ui/index.js';
import { useOpenSubject } from '../../../hooks/useOpenSubject.js';
import { createStyles } from '../../../styles/theme.js';
import { RADIUS, SIZE, SPACE } from '../../../styles/tokens.js';
import { describeSubject, getSubjectIcon } from './threadText.js';

/** Renders nothing for a general question. */
export function SubjectChip({ thread }) {
  const styles = useStyles();
  const openSubject = useOpenSubject(thread);
  if (!thread.lessonId && !thread.questionId) return null;
  return (
    <View style={styles.bar}>
      <Touchable onPress={() => openSubject.run()} style={styles.chip}>
        <Icon name={getSubjectIcon(thread)} color="brand" />
        <Text
          variant="small"
          weight="semibold"
          color="brand"
          numberOfLines={1}
          style={styles.label}
        >
          {describeSubject(thread)}
        </Text>
        <Icon name="chevron-forward" size={16} color="brand" />
      </Touchable>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { alignItems: 'center', paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  chip: {
    minHeight: SIZE.touch,
    maxWidth: '100%',
    paddingHorizontal: SPACE.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.brandTint,
  },
  label: { flexShrink: 1 },
}));
