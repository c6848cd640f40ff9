declare module "heic-decode" {
  interface DecodedImage {
    width: number;
    height: number;
    /** RGBA pixels, rotated and mirrored as the file specifies. */
    data: Uint8ClampedArray;
  }

  interface ImageHandle {
    width: number;
    height: number;
    decode(): Promise<DecodedImage>;
  }

  const decode: {
    (input: { buffer: Uint8Array }): Promise<DecodedImage>;
    all(input: { buffer: Uint8Array }): Promise<ImageHandle[] & { dispose(): void }>;
  };
  export default decode;
}
