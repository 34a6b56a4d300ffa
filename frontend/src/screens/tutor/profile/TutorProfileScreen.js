import { findNameError } from '@ascentile/rules/accounts';
import { normalizeLine, normalizeText } from '@ascentile/rules/text';
import {
  findBioError,
  findCredentialsError,
  MAX_YEARS_TEACHING,
  SPECIALITIES,
} from '@ascentile/rules/tutors';
import { useState } from 'react';
import { ChipGroup } from '../../../components/forms/ChipGroup.js';
import { Stepper } from '../../../components/forms/Stepper.js';
import { TextField } from '../../../components/forms/TextField.js';
import { ListCard } from '../../../components/lists/ListCard.js';
import { ListRow } from '../../../components/lists/ListRow.js';
import { QueryView } from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useTutorProfile } from '../../../hooks/useTutorProfile.js';
import { formatCount } from '../../../utils/format.js';
import { StackScreen } from '../../common/StackScreen.js';
import { FormScreen, LONG_TEXT_STYLE } from '../FormScreen.js';
import { TimeZoneRow } from './TimeZoneRow.js';

const TITLE = 'Your profile';

const SPECIALITY_OPTIONS = Object.entries(SPECIALITIES).map(([value, { name }]) => ({
  value,
  label: name,
}));

const describeRating = ({ rating, ratingCount }) =>
  ratingCount > 0
    ? `${rating.toFixed(1)} from ${formatCount(ratingCount, 'rating')}`
    : 'No ratings yet';

function ProfileForm({ query }) {
  const { api, identity } = useAccount();
  const [changes, setChanges] = useState(null);
  const values = { ...query.data, ...changes };
  const errors = {
    displayName: findNameError(normalizeLine(values.displayName)),
    credentials: findCredentialsError(normalizeLine(values.credentials)),
    bio: findBioError(normalizeText(values.bio)),
  };
  const createSetter = (field) => (value) => setChanges({ ...changes, [field]: value });
  const getTextProps = (field) => ({
    value: values[field],
    error: errors[field],
    onChangeText: createSetter(field),
  });

  async function saveProfile() {
    await api.tutoring.saveProfile(values);
    // The name and the zone are also part of the stored user.
    await Promise.allSettled([query.refetch(), identity.refresh()]);
  }

  return (
    <FormScreen
      title={TITLE}
      saveLabel="Save profile"
      isDirty={changes !== null}
      isValid={!Object.values(errors).some(Boolean)}
      onSave={saveProfile}
    >
      <TextField
        label="Name"
        autoComplete="name"
        autoCapitalize="words"
        {...getTextProps('displayName')}
      />
      <TextField
        label="Credentials"
        hint="Your GMAT score, degrees or accreditation."
        {...getTextProps('credentials')}
      />
      <TextField
        label="How you teach"
        placeholder="What can a learner expect from a session with you?"
        multiline
        inputStyle={LONG_TEXT_STYLE}
        {...getTextProps('bio')}
      />
      <ChipGroup
        label="Specialities"
        options={SPECIALITY_OPTIONS}
        values={values.specialities}
        onChange={createSetter('specialities')}
      />
      <ListCard>
        <Stepper
          label="Years teaching"
          min={0}
          max={MAX_YEARS_TEACHING}
          step={1}
          value={values.yearsTeaching}
          onChange={createSetter('yearsTeaching')}
        />
        <TimeZoneRow value={values.timezone} onChange={createSetter('timezone')} />
        <ListRow title="Rating" subtitle={describeRating(values)} />
      </ListCard>
    </FormScreen>
  );
}

export function TutorProfileScreen() {
  const query = useTutorProfile();
  if (query.data) return <ProfileForm query={query} />;
  return (
    <StackScreen title={TITLE}>
      <QueryView query={query} />
    </StackScreen>
  );
}
