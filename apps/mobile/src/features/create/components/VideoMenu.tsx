import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';

import { ActionSheet, IconButton, showToast } from '@/components/ui';
import type { LocalVideo } from '@/features/drafts';
import { getServices } from '@/services';

import type { VideoLibrary } from '../model/pick-video';

interface VideoMenuProps {
  video: LocalVideo;
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
  onPickVideo: (library: VideoLibrary) => void;
}

async function saveRecording(video: LocalVideo): Promise<void> {
  try {
    const isSaved = await getServices().localMediaStore.saveToLibrary(video.id);
    if (isSaved) showToast('Saved to your phone', 'success');
    else showToast('To save clips, allow Riffcue to add to Photos in Settings.', 'error');
  } catch {
    showToast('We couldn’t save the clip. Check that your phone has free space.', 'error');
  }
}

export function VideoMenu({
  video,
  isOpen,
  onOpenChange,
  onPickVideo,
}: VideoMenuProps): ReactElement {
  return (
    <>
      {video.isRecording && (
        <IconButton icon={Download} label="Save to phone" onPress={() => saveRecording(video)} />
      )}
      <IconButton icon={Ellipsis} label="Change video" onPress={() => onOpenChange(true)} />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => onOpenChange(false)}
        title="Change video, keep the rest"
        actions={[
          { label: 'Pick from Photos', icon: Images, onPress: () => onPickVideo('photos') },
          { label: 'Pick from Files', icon: FolderOpen, onPress: () => onPickVideo('files') },
        ]}
      />
    </>
  );
}
