import type { Post, PostStatus } from '@riffcue/contracts';
import { formatChordSymbol } from '@riffcue/music';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Heart from 'lucide-react-native/icons/heart';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Upload from 'lucide-react-native/icons/upload';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, IconTile, InstrumentGradient, PressableScale, Text } from '@/components/ui';
import { formatCompactCount } from '@/lib/format';
import { CATEGORY_LABELS, hasTabStaff } from '@/lib/labels';
import { formatQuantity } from '@/lib/locale-format';
import { useAppNavigation } from '@/lib/navigation';
import { applyOpacity, colors } from '@/lib/theme';

/** The number of characters that fit a tile on a 320 pt screen. */
const MAX_SUMMARY_LENGTH = 10;
const SCRIM_COLORS = [applyOpacity(colors.black, 0), applyOpacity(colors.black, 0.88)] as const;

const UNPUBLISHED_STATES = {
  uploading: { label: 'Uploading', icon: Upload, color: 'primary' },
  processing: { label: 'Processing', icon: AudioLines, color: 'primary' },
  failed: { label: 'Not posted', icon: TriangleAlert, color: 'destructive' },
} as const satisfies Record<Exclude<PostStatus, 'published'>, object>;

/** Returns the post's first distinct chords, else the kind of its tab, else its category. */
function summarizeContent({ chordMarks, tabText, instrument, category }: Post): string {
  const chords = [...new Set(chordMarks.map((mark) => formatChordSymbol(mark.chord)))];
  while (chords.length > 1 && chords.join(' ').length > MAX_SUMMARY_LENGTH) chords.pop();
  if (chords.length > 0) return chords.join(' ');
  if (tabText && hasTabStaff(instrument)) {
    return instrument === 'drums' ? 'Drum tab' : `${CATEGORY_LABELS[category]} tab`;
  }
  return CATEGORY_LABELS[category];
}

export const PostTile = memo(function PostTile({ post }: { post: Post }): ReactElement {
  const navigation = useAppNavigation();
  const state = post.status === 'published' ? null : UNPUBLISHED_STATES[post.status];
  const title = post.caption || CATEGORY_LABELS[post.category];

  return (
    <PressableScale
      aria-label={`${title}, by @${post.author.handle}, ${state?.label ?? formatQuantity(post.likeCount, 'like')}`}
      className="aspect-[2/3] justify-end overflow-hidden rounded-xl bg-card"
      onPress={() => navigation.push('Player', { postId: post.id })}
    >
      <View className="absolute inset-0 opacity-20">
        <InstrumentGradient instrument={post.instrument} />
      </View>
      {post.thumbnailUrl !== null && (
        <Image
          accessibilityLabel=""
          source={post.thumbnailUrl}
          placeholder={post.thumbhash ? { thumbhash: post.thumbhash } : null}
          placeholderContentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
      <LinearGradient
        colors={SCRIM_COLORS}
        locations={[0.45, 0.9]}
        style={StyleSheet.absoluteFill}
      />
      {state && (
        <View className="absolute inset-0 items-center justify-center gap-2 pb-3">
          <IconTile icon={state.icon} color={state.color} />
          <Text variant="micro">{state.label}</Text>
        </View>
      )}
      <View className="gap-0.5 p-2">
        <Text
          variant="subheading"
          numberOfLines={1}
          className="text-[13px] leading-[17px] text-primary"
        >
          {summarizeContent(post)}
        </Text>
        {!state && (
          <View className="flex-row items-center gap-1">
            <Icon
              icon={Heart}
              size={11}
              isFilled={post.isLiked}
              color={post.isLiked ? 'like' : 'foreground'}
            />
            <Text variant="micro">{formatCompactCount(post.likeCount)}</Text>
          </View>
        )}
      </View>
    </PressableScale>
  );
});
