import type * as Skia from '@shopify/react-native-skia';

/** Rows of sRGB red, green, blue and alpha bytes, not premultiplied. */
export interface Bitmap {
  width: number;
  height: number;
  data: Uint8Array;
}

/** Upright, in sRGB, first frame only, and within the size limits. */
export interface DecodedPicture {
  pixels: Bitmap;
  /** A copy to store, with no location or other metadata. Null for a picture that came from storage. */
  cleanCopy: Promise<Uint8Array> | null;
}

export interface PictureSource {
  name: string;
  /** Rejects with the reason, in words for the user. */
  decode(): Promise<DecodedPicture>;
}

export interface Pictures {
  pick(): Promise<PictureSource | 'cancelled' | 'denied'>;
  sample(): PictureSource;
  decodeStored(bytes: Uint8Array): Promise<DecodedPicture>;
  /** An address that an image view can show, until the next call. */
  show(pixels: Bitmap): Promise<string>;
  encodePng(pixels: Bitmap): Promise<Uint8Array>;
  /** Pictures dropped or pasted in a browser, or picked before Android destroyed the activity. */
  onOffered?(listener: (source: PictureSource) => void): () => void;
  /** Where the platform can deny access to photos. */
  openSystemSettings?(): Promise<void>;
}

export const STORAGE_DIRECTORIES = ['templates', 'palettes', 'pictures', 'sessions'] as const;
export type StorageDirectory = (typeof STORAGE_DIRECTORIES)[number];

/** Files that never change once they are added. */
export interface FileStore {
  list(directory: StorageDirectory): Promise<string[]>;
  readText(directory: StorageDirectory, name: string): Promise<string>;
  readBytes(directory: StorageDirectory, name: string): Promise<Uint8Array>;
  /**
   * Adds the whole file or nothing, and then removes `replaces`.
   * Resolves to false, having changed nothing, when the name is taken or `replaces` is gone.
   */
  add(
    directory: StorageDirectory,
    name: string,
    contents: string | Uint8Array,
    replaces?: string,
  ): Promise<boolean>;
  remove(directory: StorageDirectory, name: string): Promise<void>;
  /** Where the platform may otherwise clear storage by itself. */
  askToPersist?(): void;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface IncomingFile {
  name: string;
  size: number;
  read(start: number, length: number): Promise<Uint8Array>;
}

export interface OutgoingFile {
  name: string;
  mimeType: string;
  /** Hands over the contents piece by piece, so that they need not fit in memory. */
  write(append: (bytes: Uint8Array) => void): Promise<void> | void;
}

export interface Documents {
  /** Null when the user cancels. */
  pick(): Promise<IncomingFile | null>;
  /** The folder that a computer can write to, where the platform has one. */
  listShared?(): Promise<IncomingFile[]>;
  /** Opens the share sheet, or downloads. Cancelling is not an error. */
  share(file: OutgoingFile): Promise<'offered' | 'downloaded'>;
  shareText(text: string): Promise<'offered' | 'copied'>;
  /** Cancelling is not an error. */
  print(pdf: OutgoingFile): Promise<void>;
}

export interface Drawing {
  loadSkia(): Promise<typeof Skia>;
  readChartFont(): Promise<Uint8Array>;
  /** One line in any script, black on transparent, `height` pixels tall with letters three quarters of that. */
  drawText(text: string, height: number): Bitmap;
}

/** All that differs between a phone and a browser. It passes bytes and strings, and knows nothing of patterns. */
export interface Device {
  pictures: Pictures;
  files: FileStore;
  preferences: KeyValueStore;
  documents: Documents;
  drawing: Drawing;
  /** ISO 3166 country code. */
  region: string | null;
  /** Resolves once input and drawing have had their turn. */
  pause(): Promise<void>;
  /** Returns the function that lets the screen sleep again. */
  keepAwake(): () => void;
  /** Makes the platform ask before closing the app while `predicate` returns true. Browsers only. */
  preventCloseWhile?(predicate: () => boolean): void;
}
