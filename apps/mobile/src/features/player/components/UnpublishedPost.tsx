import type { Post, PostStatus } from '@riffcue/contracts';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Button, EmptyState } from '@/components/ui';
import { UnpublishedPostActions } from '@/features/uploads';

import { deletePost } from '../api/post-requests';

const CONTENT_BY_STATUS = {
  uploading: {
    icon: Upload,
    title: 'Uploading',
    message: 'Only you can see this post until it’s published.',
  },
  processing: {
    icon: AudioLines,
    title: 'Processing',
    message: 'Getting the picture and sound ready. It plays here as soon as it’s done.',
  },
  failed: { icon: TriangleAlert, title: 'This wasn’t published' },
};

interface UnpublishedPostProps {
  post: Post;
  status: Exclude<PostStatus, 'published'>;
  onDeleted: () => void;
}

export function UnpublishedPost({ post, status, onDeleted }: UnpublishedPostProps): ReactElement {
  return (
    <>
      <ScrollView contentContainerClassName="grow justify-center px-6">
        <EmptyState {...CONTENT_BY_STATUS[status]} className="grow-0 px-0 py-2" />
        <UnpublishedPostActions post={post} />
      </ScrollView>
      <Button
        label="Delete post"
        icon={Trash2}
        variant="secondary"
        className="m-4"
        onPress={() => void deletePost(post.id, onDeleted)}
      />
    </>
  );
}
