import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { KioskButton } from '../../../formRenderer/controls/KioskButton';
import { KioskIcon } from '../../../formRenderer/controls/KioskIcon';
import { useRenderer } from '../../../formRenderer/RendererContext';
import { useServices } from '../../../services/useServices';
import { useAttachmentUri } from '../../../storage/useAttachmentUri';
import type { InputProps } from '../InputProps';
import { PhotoLayout } from './PhotoLayout';
import { PhotoProblemNotice } from './PhotoProblemNotice';
import { usePhotoAnswer } from './usePhotoAnswer';
import { Viewfinder } from './Viewfinder';

/** Only staff mode offers the photo library, which a respondent must never see. */
export function PhotoInput(props: InputProps): ReactNode {
  const { pickers } = useServices();
  const { metrics, layout, isStaffMode, translate } = useRenderer();
  const photo = usePhotoAnswer(props);
  const { attachmentPath, problem, isBusy } = photo;
  const hasPhoto = attachmentPath !== null;

  if (photo.isCameraOpen) {
    return (
      <Viewfinder
        isBusy={isBusy}
        onCapture={photo.addPhoto}
        onClose={photo.closeCamera}
        onError={() => photo.reportProblem('photoFailed')}
      />
    );
  }

  const placeholder = !isStaffMode && problem === undefined && (
    <KioskIcon name="camera-outline" color="textMuted" size={metrics.optionHeight} />
  );
  return (
    <View style={{ gap: metrics.gap * 1.5 }}>
      {problem !== undefined && <PhotoProblemNotice problem={problem} hasPhoto={hasPhoto} />}
      <PhotoLayout picture={hasPhoto ? <Photo attachmentPath={attachmentPath} /> : placeholder}>
        {problem !== 'cameraMissing' && (
          <KioskButton
            variant="outlined"
            label={translate(hasPhoto ? 'retakePhoto' : 'openCamera')}
            leadingIcon="camera-outline"
            isDisabled={isBusy}
            onPress={photo.openCamera}
          />
        )}
        {isStaffMode && !hasPhoto && (
          <KioskButton
            variant="outlined"
            label={translate('choosePhoto')}
            leadingIcon="image-outline"
            isBusy={isBusy}
            onPress={() => photo.addPhoto(async () => (await pickers.pickImage())?.path)}
          />
        )}
        {hasPhoto && (
          <KioskButton
            variant="outlined"
            label={translate('removePhoto')}
            leadingIcon="trash-can-outline"
            isLabelHidden={layout.isSmallPhone || layout.isShort}
            onPress={photo.removePhoto}
          />
        )}
      </PhotoLayout>
    </View>
  );
}

function Photo({ attachmentPath }: { attachmentPath: string }): ReactNode {
  const { translate } = useRenderer();
  const { data: uri } = useAttachmentUri(attachmentPath);
  if (uri === undefined) {
    return null;
  }
  return (
    <Image
      accessible
      aria-label={translate('photo')}
      source={{ uri }}
      resizeMode="contain"
      style={StyleSheet.absoluteFill}
    />
  );
}
