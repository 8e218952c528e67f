import type { KioskSettings } from '@form-kiosk/domain';
import { skipToken, useQuery } from '@tanstack/react-query';
import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Image, View } from 'react-native';
import { useAttachmentUri } from '../../storage/useAttachmentUri';
import { spacing } from '../../ui';
import { KioskText } from '../controls/KioskText';
import { createRendererStyles, useRenderer } from '../RendererContext';

const MAX_LOGO_ASPECT_RATIO = 3;
const PROMINENT_SCALE = 1.35;

interface BrandProps {
  settings: KioskSettings;
  /** The form's title, shown if there is neither a business name nor a logo. */
  title: string;
  isProminent?: boolean;
}

/** The customer's logo and name. Without a logo, the name's first letter stands in for it. */
export function Brand({ settings, title, isProminent }: BrandProps): ReactNode {
  const { logoPath, businessName } = settings;
  const { isTablet } = useRenderer();
  const styles = useStyles();
  const scale = isProminent ? PROMINENT_SCALE : 1;
  const size = Math.round((isTablet ? 40 : 32) * scale);
  const name = businessName.trim() || (logoPath === null ? title.trim() : '');
  const monogramShape = {
    width: size,
    height: size,
    borderRadius: size / 2,
    borderBottomLeftRadius: size / 8,
  };
  return (
    <View style={styles.row}>
      {logoPath === null ? (
        <View aria-hidden style={[styles.monogram, monogramShape]}>
          <KioskText
            variant="button"
            face="serif"
            color="onAccent"
            scale={scale}
            allowFontScaling={false}
          >
            {[...name][0]?.toUpperCase()}
          </KioskText>
        </View>
      ) : (
        <Logo logoPath={logoPath} height={size} />
      )}
      <KioskText
        variant="caption"
        face="semiBold"
        scale={scale}
        numberOfLines={2}
        style={styles.name}
      >
        {name}
      </KioskText>
    </View>
  );
}

function Logo({ logoPath, height }: { logoPath: string; height: number }): ReactNode {
  const { data: uri } = useAttachmentUri(logoPath);
  const { data: size } = useQuery({
    queryKey: ['logoSize', logoPath],
    queryFn: uri === undefined ? skipToken : () => Image.getSize(uri),
    staleTime: 'static',
  });
  const aspectRatio = size ? clamp(size.width / size.height, 1, MAX_LOGO_ASPECT_RATIO) : 1;
  const style = { width: height * aspectRatio, height };
  return (
    <View aria-hidden style={style}>
      {uri !== undefined && <Image source={{ uri }} resizeMode="contain" style={style} />}
    </View>
  );
}

const useStyles = createRendererStyles(({ theme }) => ({
  row: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  monogram: { alignItems: 'center', justifyContent: 'center', backgroundColor: theme.accent },
  name: { flexShrink: 1 },
}));
