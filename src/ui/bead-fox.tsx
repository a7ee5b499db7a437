import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import fox from '../../assets/splash.png';

export function BeadFox(): ReactNode {
  return (
    <Image
      accessibilityLabel=""
      source={fox}
      contentFit="contain"
      style={{ width: 190, height: 190, flexShrink: 100 }}
    />
  );
}
