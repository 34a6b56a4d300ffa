import { Card, Column, IconCircle, ProgressBar, Row, Text } from '../../../components/ui/index.js';
import { useDownload } from '../../../hooks/useDownload.js';
import { joinDetails } from '../../../utils/format.js';
import { describeDownload } from './curriculumText.js';
import { DownloadFailure } from './DownloadFailure.js';
import { DownloadToggle } from './DownloadToggle.js';

/** `contents` names what the download holds. */
export function DownloadCard({ topic, contents }) {
  const download = useDownload(topic);
  return (
    <Card>
      <Row gap="md">
        <IconCircle icon={topic.isDownloaded ? 'cloud-done-outline' : 'cloud-download-outline'} />
        <Column fill>
          <Text weight="semibold">Study offline</Text>
          <Text variant="small" color="muted">
            {joinDetails(contents, describeDownload(topic, download))}
          </Text>
        </Column>
        <DownloadToggle topic={topic} download={download} />
      </Row>
      {download.status === 'downloading' && <ProgressBar label="Download" share={download.share} />}
      <DownloadFailure download={download} />
    </Card>
  );
}
