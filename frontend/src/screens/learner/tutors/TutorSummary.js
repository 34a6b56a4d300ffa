import { Avatar } from '../../../components/ui/Avatar.js';
import { Column, Icon, Row, Tag, Text } from '../../../components/ui/index.js';
import { formatCount } from '../../../utils/format.js';
import { DetailLine } from './DetailLine.js';
import { describeExperience, formatSpecialities } from './tutorText.js';

function AverageRating({ tutor: { rating, ratingCount } }) {
  if (ratingCount === 0) return <Tag label="New" tone="muted" />;
  return (
    <Column align="flex-end">
      <Row gap="xs">
        <Icon name="star" size={16} color="accent" />
        <Text variant="small" weight="semibold">
          {rating.toFixed(1)}
        </Text>
      </Row>
      <Text variant="caption" color="muted">
        {formatCount(ratingCount, 'rating')}
      </Text>
    </Column>
  );
}

export function TutorSummary({ tutor }) {
  return (
    <Column gap="sm">
      <Row gap="md">
        <Avatar name={tutor.displayName} size={48} />
        <Column fill>
          <Text weight="semibold">{tutor.displayName}</Text>
          <Text variant="small" color="muted">
            {describeExperience(tutor) || 'GMAT tutor'}
          </Text>
        </Column>
        <AverageRating tutor={tutor} />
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
