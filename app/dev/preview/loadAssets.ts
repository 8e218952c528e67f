import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import { fontFamilies } from '../../src/ui/theme/typography';

async function loadFont(family: string, url: string): Promise<void> {
  document.fonts.add(await new FontFace(family, `url("${url}")`).load());
}

/** Loads what a native build links: Skia and the fonts. */
export async function loadAssets(): Promise<void> {
  await Promise.all([
    LoadSkiaWeb({ locateFile: () => canvasKitUrl }),
    loadFont('MaterialDesignIcons', iconFontUrl),
    ...Object.values(fontFamilies).map((family) =>
      loadFont(family, new URL(`../../assets/fonts/${family}.ttf`, import.meta.url).href),
    ),
  ]);
}
