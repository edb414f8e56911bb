declare module 'subset-font' {
  export default function subsetFont(
    font: Uint8Array,
    characters: string,
    options: { targetFormat: 'sfnt' | 'woff2'; keepFeatures: string[] },
  ): Promise<Uint8Array>;
}
