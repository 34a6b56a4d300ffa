import { useIsFocused } from '@react-navigation/native';
import { isOfflineError } from '../../../../api/client.js';
import { LessonStep } from '../../../../components/content/LessonStep.js';
import { Button, Notice } from '../../../../components/ui/index.js';
import { useMediaUri } from '../../../../hooks/useMediaUri.js';
import { useSession } from '../../../../hooks/useSession.js';

function MediaFallback({ noun, media: { error, retry } }) {
  return (
    <>
      {isOfflineError(error) ? (
        <Notice
          icon="cloud-offline-outline"
          title="Needs a connection"
          message={`This ${noun} is not on your phone. You can read it below and carry on.`}
        />
      ) : (
        <Notice title={`The ${noun} did not load`} message="You can read it below and carry on." />
      )}
      <Button label="Try again" icon="refresh" variant="quiet" onPress={retry} />
    </>
  );
}

/** An image or video step, shown from the downloaded file or else from the server. */
export function MediaStep({ step }) {
  const { VideoPlayer } = useSession().adapters;
  const media = useMediaUri(step.mediaId);
  return (
    <LessonStep
      step={step}
      mediaUri={media.uri}
      isMediaPending={media.isPending}
      mediaFallback={
        <MediaFallback noun={step.kind === 'video' ? 'video' : 'picture'} media={media} />
      }
      onMediaError={media.reportFailure}
      VideoPlayer={VideoPlayer}
      isCovered={!useIsFocused()}
    />
  );
}
