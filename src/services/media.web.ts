import type { ImageSourcePropType } from 'react-native';
import type { DecorName } from '../theme/decor';

export const pictureSource = (key: string): ImageSourcePropType => ({ uri: `/generated/pictures/${key}.svg` });

export const decorSource = (name: DecorName): ImageSourcePropType => ({ uri: `/generated/decor/${name}.webp` });

/** The page itself declares and preloads the fonts. */
export const useFontsReady = (): boolean => true;
