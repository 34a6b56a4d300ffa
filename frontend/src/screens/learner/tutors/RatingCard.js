import { MAX_RATING } from '@ascentile/rules/bookings';
import { useState } from 'react';
import {
  Card,
  Column,
  ErrorNotice,
  IconButton,
  LiveRegion,
  Row,
  Text,
} from '../../../components/ui/index.js';
import { useAccount } from '../../../hooks/useAccount.js';
import { useAction } from '../../../hooks/useAction.js';
import { formatCount } from '../../../utils/format.js';

const RATINGS = Array.from({ length: MAX_RATING }, (_, index) => index + 1);

export function RatingCard({ booking }) {
  const { tutoring } = useAccount();
  const [chosenRating, setChosenRating] = useState(null);
  const rate = useAction((value) => {
    setChosenRating(value);
    return tutoring.rateBooking(booking.id, value);
  });
  const rating = rate.error ? booking.rating : (chosenRating ?? booking.rating);
  const title = rating && !rate.isBusy ? 'Thanks for your rating' : 'How was your session?';
  return (
    <Card>
      <Column align="center" gap="xs">
        <LiveRegion text={title}>
          <Text weight="semibold" align="center">
            {title}
          </Text>
        </LiveRegion>
        <Row role="radiogroup" aria-label="Rating" gap="xs">
          {RATINGS.map((value) => (
            <IconButton
              key={value}
              role="radio"
              aria-checked={value === rating}
              label={formatCount(value, 'star')}
              icon={value <= rating ? 'star' : 'star-outline'}
              color={value <= rating ? 'accent' : 'muted'}
              size={30}
              onPress={() => rate.run(value)}
            />
          ))}
        </Row>
      </Column>
      <ErrorNotice error={rate.error} />
    </Card>
  );
}
