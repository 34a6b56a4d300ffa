import { formatCount } from '../../utils/format.js';
import { Card, SectionTitle, Text } from '../ui/index.js';
import { EssayPrompt } from './EssayPrompt.js';

/** An essay's argument, then its text under `title`. */
export function EssayText({ essay: { prompt, body, wordCount }, title }) {
  return (
    <>
      <SectionTitle title="The argument" />
      <Card>
        <EssayPrompt text={prompt} />
      </Card>
      <SectionTitle title={title} />
      <Card>
        {body !== '' && (
          <Text variant="reading" selectable>
            {body}
          </Text>
        )}
        <Text variant="small" color="muted">
          {formatCount(wordCount, 'word')}
        </Text>
      </Card>
    </>
  );
}
