import { SIGNATURE_ASPECT_RATIO } from '@form-kiosk/domain';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useAttachmentUri } from '../../storage/useAttachmentUri';
import { createThemedStyles, lightColors, Notice, radii } from '../../ui';
import { PhotoThumbnail } from './PhotoThumbnail';

const MAX_WIDTHS = { signature: 240, photo: 360 };

interface AttachmentImageProps {
  kind: 'signature' | 'photo';
  attachmentPath: string;
}

export function AttachmentImage({ kind, attachmentPath }: AttachmentImageProps): ReactNode {
  const styles = useStyles();
  const { data: uri, isError, refetch } = useAttachmentUri(attachmentPath);
  if (isError) {
    const retryAction = { label: 'Try again', onPress: () => void refetch() };
    return <Notice tone="error" title={`Couldn’t load this ${kind}`} actions={[retryAction]} />;
  }
  return (
    // Yoga applies `aspectRatio` before `maxWidth`, so they are on separate views.
    <View style={{ width: '100%', maxWidth: MAX_WIDTHS[kind] }}>
      <View style={[styles.frame, styles[kind]]}>
        {uri !== undefined && kind === 'photo' && <PhotoThumbnail uri={uri} />}
        {uri !== undefined && kind === 'signature' && (
          <Image
            accessible
            role="img"
            aria-label="Signature"
            source={{ uri }}
            resizeMode="contain"
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    width: '100%',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: radii.control,
  },
  // The stored PNG is dark ink on white in both themes.
  signature: { aspectRatio: SIGNATURE_ASPECT_RATIO, backgroundColor: lightColors.surface },
  photo: { aspectRatio: 4 / 3, backgroundColor: colors.surfaceVariant },
}));
