import { Image } from 'expo-image';
import { Glow } from './Glow';

const GLOW_SCALE = 1.7;

export function Illustration({ image, size = 88 }: { image: number; size?: number }) {
  return (
    <Glow size={size * GLOW_SCALE}>
      <Image source={image} style={{ width: size, height: size }} />
    </Glow>
  );
}
