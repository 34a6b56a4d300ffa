import { formatCount } from '../../utils/format.js';
import { Card, SectionTitle, Text } from '../ui/index.js';
import { EssayPrompt } from './EssayPrompt.js';

/** An essay's text under `title`, then the argument that it answers. */
export function EssayText({ essay: { prompt, body, wordCount }, title }) {
  return (
    <>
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
      <SectionTitle title="The argument" />
      <Card>
        <EssayPrompt text={prompt} />
      </Card>
    </>
  );
}
