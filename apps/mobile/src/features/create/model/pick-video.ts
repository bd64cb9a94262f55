import { getDocumentAsync } from 'expo-document-picker';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  VideoExportPreset,
} from 'expo-image-picker';

export type VideoLibrary = 'photos' | 'files';

/** Resolves to a temporary copy of the original file, or to null when the user cancels. */
export async function pickVideo(library: VideoLibrary): Promise<string | null> {
  const { assets } =
    library === 'files'
      ? await getDocumentAsync({ type: 'video/*', base64: false })
      : await launchImageLibraryAsync({
          mediaTypes: 'videos',
          // iOS encodes the video again unless all three of these are set.
          allowsEditing: false,
          videoExportPreset: VideoExportPreset.Passthrough,
          preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
          shouldDownloadFromNetwork: true,
        });
  return assets?.[0]?.uri ?? null;
}
