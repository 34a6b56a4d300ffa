import { useNavigation } from '@react-navigation/native';
import { ListCard } from '../../../components/lists/ListCard.js';
import { ListRow } from '../../../components/lists/ListRow.js';
import { useTutorProfile } from '../../../hooks/useTutorProfile.js';

const isComplete = ({ credentials, specialities }) => credentials !== '' && specialities.length > 0;

/** Leads to the profile editor until the profile has the fields that learners choose a tutor by. */
export function ProfilePrompt() {
  const navigation = useNavigation();
  const profile = useTutorProfile().data;
  if (!profile || isComplete(profile)) return null;
  return (
    <ListCard>
      <ListRow
        icon="person-outline"
        tone="notice"
        title="Complete your profile"
        subtitle="Help the right learners find you"
        onPress={() => navigation.navigate('TutorProfile')}
      />
    </ListCard>
  );
}
