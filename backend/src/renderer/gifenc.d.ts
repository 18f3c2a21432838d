declare module 'gifenc' {
  export type Color = [red: number, green: number, blue: number];

  interface FrameOptions {
    /** Only on the first frame, which makes it the palette of the whole file. */
    palette?: Color[];
    delay: number;
    transparent: boolean;
    transparentIndex: number;
    dispose: number;
  }

  export function quantize(rgba: Uint8ClampedArray, maxColorCount: number): Color[];
  export function GIFEncoder(): {
    writeFrame(indexes: Uint8Array, width: number, height: number, options: FrameOptions): void;
    finish(): void;
    bytes(): Uint8Array;
  };
}
