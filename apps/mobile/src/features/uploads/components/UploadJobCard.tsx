import AudioLines from 'lucide-react-native/icons/audio-lines';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Upload from 'lucide-react-native/icons/upload';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactElement, useState } from 'react';

import { useIsOnline } from '@/api';
import { IconButton, ProgressBar, Spinner, Text } from '@/components/ui';

import { RecoveryButton } from './RecoveryButton';
import { StatusCard } from './StatusCard';
import { useJobActions } from '../hooks/useJobActions';
import type { UploadJob } from '../model/upload-job';
import { useUploadStore } from '../store/upload-store';

export function UploadJobCard({ job }: { job: UploadJob }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(true);
  const isOnline = useIsOnline();
  const progress = useUploadStore((state) => state.progressByJobId[job.id] ?? 0);
  const { confirmDiscard } = useJobActions(job);
  const { category } = job.draft.details;
  const closeAction = { label: 'Discard upload', onPress: confirmDiscard };

  if (job.state.status === 'failed') {
    const { failure } = job.state;
    return (
      <StatusCard
        icon={CircleAlert}
        color="destructive"
        title={`Your ${category} wasn’t published`}
        trailing={
          <IconButton
            icon={isExpanded ? ChevronUp : ChevronDown}
            label={isExpanded ? 'Hide details' : 'Show details'}
            variant="ghost"
            color="muted-foreground"
            iconSize={18}
            className="-mx-1"
            onPress={() => setIsExpanded(!isExpanded)}
          />
        }
        closeAction={closeAction}
        footer={
          isExpanded && (
            <>
              <Text role="alert" variant="caption" className="shrink">
                {failure.message}
              </Text>
              <RecoveryButton job={job} failure={failure} />
            </>
          )
        }
      />
    );
  }

  if (job.state.status === 'processing') {
    return (
      <StatusCard
        icon={AudioLines}
        title={`Processing your ${category}`}
        trailing={<Spinner color="primary" />}
        closeAction={closeAction}
      />
    );
  }

  const activity = isOnline ? `Uploading your ${category}` : 'Waiting for the network';
  return (
    <StatusCard
      icon={isOnline ? Upload : WifiOff}
      title={`${activity} · ${Math.floor(100 * progress)}%`}
      closeAction={closeAction}
    >
      <ProgressBar label="Upload progress" progress={progress} />
    </StatusCard>
  );
}
