import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { PICTURE_LABELS } from '../../../assets/generated/facts';
import { pictureSource } from '../../services/media';

interface Props {
  imageKey: string;
  size: number;
  /** Lets a wide sign spread. */
  width?: number;
}

export const Picture = ({ imageKey, size, width = size }: Props): ReactNode => (
  <View accessible role="img" aria-label={PICTURE_LABELS[imageKey]} style={{ width, height: size }}>
    <Image source={pictureSource(imageKey)} resizeMode="contain" fadeDuration={0} style={styles.image} />
  </View>
);

const styles = StyleSheet.create({ image: { width: '100%', height: '100%' } });
