import { Avatar } from '../../../components/ui/Avatar.js';
import { Column, Icon, Row, Tag, Text } from '../../../components/ui/index.js';
import { formatCount } from '../../../utils/format.js';
import { DetailLine } from './DetailLine.js';
import { describeExperience, formatSpecialities } from './tutorText.js';

function AverageRating({ tutor: { rating, ratingCount } }) {
  if (ratingCount === 0) return <Tag label="New" tone="muted" />;
  const average = rating.toFixed(1);
  return (
    <Row
      gap="xs"
      role="img"
      aria-label={`${average} stars from ${formatCount(ratingCount, 'rating')}`}
    >
      <Icon name="star" size={16} color="accent" />
      <Text variant="small" weight="semibold">
        {average}
      </Text>
      <Text variant="caption" color="muted">
        ({ratingCount})
      </Text>
    </Row>
  );
}

export function TutorSummary({ tutor }) {
  return (
    <Column gap="sm">
      <Row gap="md">
        <Avatar name={tutor.displayName} size={48} />
        <Column fill>
          <Row>
            <Column fill>
              <Text weight="semibold">{tutor.displayName}</Text>
            </Column>
            <AverageRating tutor={tutor} />
          </Row>
          <Text variant="small" color="muted">
            {describeExperience(tutor) || 'GMAT tutor'}
          </Text>
        </Column>
      </Row>
      <Column gap="xs">
        <DetailLine icon="ribbon-outline" text={tutor.credentials} />
        <DetailLine icon="school-outline" text={formatSpecialities(tutor)} />
      </Column>
      {tutor.weakTopicName && (
        <Row>
          <Tag
            tone="notice"
            icon="sparkles"
            label={`Teaches your weak topic: ${tutor.weakTopicName}`}
          />
        </Row>
      )}
    </Column>
  );
}
