import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useServices } from '../../../services/useServices';
import { importImage } from '../../../storage/importImage';
import { useAttachmentUri } from '../../../storage/useAttachmentUri';
import { Button, FieldError, IconButton, ListRow, sizes, spacing } from '../../../ui';

/** PNG keeps a logo's transparency. */
const LOGO_ENCODING = { maxDimension: 512, format: 'png' } as const;

interface LogoRowProps {
  logoPath: string | null;
  onChange(logoPath: string | null): void;
}

export function LogoRow({ logoPath, onChange }: LogoRowProps): ReactNode {
  const services = useServices();
  const { data: logoUri } = useAttachmentUri(logoPath);
  const logoImport = useMutation({
    async mutationFn() {
      const image = await services.pickers.pickImage();
      if (image !== undefined) {
        onChange(await importImage(services, image.path, LOGO_ENCODING));
      }
    },
  });
  const hasLogo = logoPath !== null;

  return (
    <>
      <ListRow
        title="Logo"
        description={hasLogo ? undefined : 'Shown at the top of every page.'}
        trailing={
          <View style={styles.controls}>
            {logoUri !== undefined && (
              <Image
                source={{ uri: logoUri }}
                accessibilityLabel="Your logo"
                resizeMode="contain"
                style={styles.logo}
              />
            )}
            <Button
              label={hasLogo ? 'Replace' : 'Add logo'}
              accessibilityLabel={hasLogo ? 'Replace logo' : undefined}
              isBusy={logoImport.isPending}
              onPress={logoImport.mutate}
            />
            {hasLogo && (
              <IconButton
                icon="trash-can-outline"
                label="Remove logo"
                variant="outlined"
                onPress={() => onChange(null)}
              />
            )}
          </View>
        }
      />
      {logoImport.isError && (
        <FieldError message="Couldn’t use that picture. Choose a PNG or JPEG image." />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  logo: { width: sizes.touchTarget, height: sizes.touchTarget },
});
