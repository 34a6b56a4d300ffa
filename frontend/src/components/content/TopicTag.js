import { SECTION_TONES } from '../../styles/tokens.js';
import { Tag } from '../ui/index.js';

/** Renders nothing without a `topic`, as when it has left the course. */
export function TopicTag({ topic }) {
  return topic ? <Tag label={topic.name} tone={SECTION_TONES[topic.section]} /> : null;
}
