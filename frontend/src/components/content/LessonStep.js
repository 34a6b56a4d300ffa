import { curlQuotes } from '@ascentile/rules/typography';
import { useState } from 'react';
import { Button, Column, Notice, Text } from '../ui/index.js';
import { Explanation } from './Explanation.js';
import { LessonImage } from './LessonImage.js';
import { LessonVideo } from './LessonVideo.js';
import { QuestionView } from './QuestionView.js';
import { RichText } from './RichText.js';

const TextBody = ({ step }) => <RichText text={step.text} graphics={step.graphics} />;

function ImageBody({ step, mediaUri, isMediaPending, mediaFallback, onMediaError }) {
  return (
    <>
      {mediaUri || isMediaPending ? (
        <LessonImage step={step} uri={mediaUri} onError={onMediaError} />
      ) : (
        <>
          {mediaFallback}
          <Notice
            tone="muted"
            icon="image-outline"
            title="What the picture shows"
            message={curlQuotes(step.alt)}
          />
        </>
      )}
      <TextBody step={step} />
    </>
  );
}

function VideoBody({
  step,
  mediaUri,
  isMediaPending,
  mediaFallback,
  onMediaError,
  VideoPlayer,
  isCovered,
}) {
  const [isTranscriptOpen, setIsTranscriptOpen] = useState(false);
  const transcript = <RichText text={step.transcript} graphics={step.graphics} />;
  if (!VideoPlayer || !(mediaUri || isMediaPending)) {
    return (
      <>
        {mediaFallback}
        <Text weight="bold">Transcript</Text>
        {transcript}
      </>
    );
  }
  return (
    <>
      <LessonVideo
        step={step}
        uri={mediaUri}
        VideoPlayer={VideoPlayer}
        isCovered={isCovered}
        onError={onMediaError}
      />
      <Button
        label={isTranscriptOpen ? 'Hide the transcript' : 'Show the transcript'}
        icon="document-text-outline"
        variant="quiet"
        aria-expanded={isTranscriptOpen}
        onPress={() => setIsTranscriptOpen(!isTranscriptOpen)}
      />
      {isTranscriptOpen && transcript}
    </>
  );
}

function CheckBody({ step: { question } }) {
  if (!question) return <Notice tone="muted" message="This check question has been withdrawn." />;
  return (
    <>
      <QuestionView question={question} isMarked isPassageOpen={false} />
      <Explanation question={question} />
    </>
  );
}

const BODIES = { text: TextBody, image: ImageBody, video: VideoBody, check: CheckBody };

/**
 * One step of a lesson, read-only. A check shows `step.question` with its answer. Without a
 * `mediaUri`, an image or video is replaced by `mediaFallback` and its description or transcript,
 * unless `isMediaPending` reserves its space.
 */
export function LessonStep({ step, ...mediaProps }) {
  const Body = BODIES[step.kind];
  return (
    <Column gap="md">
      {Boolean(step.title) && (
        <Text role="heading" aria-level={2} variant="title">
          {curlQuotes(step.title)}
        </Text>
      )}
      <Body step={step} {...mediaProps} />
    </Column>
  );
}
