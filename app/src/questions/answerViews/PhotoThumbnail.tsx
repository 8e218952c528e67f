import { useState, type ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { AppBar, Overlay, Screen, Touchable } from '../../ui';

/** Fills its parent. A tap shows the whole photo at the size of the window. */
export function PhotoThumbnail({ uri }: { uri: string }): ReactNode {
  const [isEnlarged, setIsEnlarged] = useState(false);
  const closePhoto = (): void => setIsEnlarged(false);
  const imageProps = {
    role: 'img',
    'aria-label': 'Photo',
    source: { uri },
    style: styles.fill,
  } as const;
  return (
    <>
      <Touchable label="Enlarge photo" onPress={() => setIsEnlarged(true)} style={styles.fill}>
        <Image {...imageProps} resizeMode="cover" resizeMethod="resize" />
      </Touchable>
      <Overlay label="Photo" isVisible={isEnlarged} onDismiss={closePhoto} panelStyle={styles.fill}>
        <Screen>
          <AppBar title="Photo" isModal onBack={closePhoto} />
          <Image {...imageProps} accessible resizeMode="contain" />
        </Screen>
      </Overlay>
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
