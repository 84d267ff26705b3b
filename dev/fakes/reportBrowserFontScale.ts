import { Dimensions } from 'react-native';

/**
 * A browser always reports a `fontScale` of 1. This reports `<html data-font-scale>` instead, from
 * the next resize. Call it before rendering, so that its listener runs before the components' own.
 */
export function reportBrowserFontScale(): void {
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = Number(document.documentElement.dataset.fontScale ?? 1);
  });
}
