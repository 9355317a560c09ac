import type { ComponentType } from 'react';

import type { PaperSize } from '@/domain/enums';
import type { PushGateway } from '@/domain/push';

import type { KeyValueStorage } from '../storage/keyValueStorage';

/**
 * Everything that the app needs from the operating system. An entry point builds one
 * DevicePlatform and passes it to createApp; no other code imports these native modules.
 */
export type DevicePlatform = {
  /** Base URL of the API, without a trailing slash. */
  apiUrl: string;
  storage: KeyValueStorage;
  tokenStore: TokenStore;
  files: FileStore;
  photoPicker: PhotoPicker;
  imageEncoder: ImageEncoder;
  location: LocationProvider;
  printer: Printer;
  /** Fills its parent with an HTML document, in which no script runs. */
  HtmlView: ComponentType<HtmlViewProps>;
  sharing: Sharing;
  notifications: Notifications;
  systemSettings: SystemSettings;
  backgroundRefresh: BackgroundRefresh;
  crashReporter: CrashReporter;
  pushGateway?: Pick<PushGateway, 'register'>;
};

/**
 * Android 13 reports "denied" before the first prompt, so there is no status here: a permission
 * is blocked, and needs the system settings, only when both fields are false.
 */
export type Permission = { isGranted: boolean; canAskAgain: boolean };

export type TokenStore = {
  /** Resolves to null when no token is stored. A rejection does not mean "signed out". */
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
};

/** A file value for FormData: a descriptor in React Native, a Blob elsewhere. */
export type UploadPart = Blob | { uri: string; name: string; type: string };

type DownloadRequest = {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  /** If the image cache has this key, its file is copied instead, which works offline. */
  cacheKey: string;
};

/**
 * Photos are durable image files that await upload. Persist their names, never their URIs:
 * the iOS documents path changes with every app update.
 */
export type FileStore = {
  /** Moves a temporary file into durable storage, replacing a photo of the same name. */
  importPhoto(sourceUri: string, name: string): Promise<void>;
  listPhotos(): Promise<string[]>;
  /** Resolves to the size in bytes, or null when the file does not exist. */
  getPhotoSize(name: string): Promise<number | null>;
  /** A URI for display or sharing, valid until the app exits. */
  getPhotoUri(name: string): string;
  createUploadPart(name: string): Promise<UploadPart>;
  /** Succeeds when the file does not exist. */
  deletePhoto(name: string): Promise<void>;
  /** Copies a photo into the image cache, so that it still shows offline. Never rejects. */
  cachePhoto(name: string, cacheKeys: string[]): Promise<void>;
  /** Resolves to the URI of a copy named `fileName`, which outlives the photo's upload. */
  copyPhoto(name: string, fileName: string): Promise<string>;
  /** Resolves to the URI of a cache file. Rejects when offline or on a non-2xx status. */
  downloadFile(request: DownloadRequest): Promise<string>;
  /** Resolves to the contents of a local file, without a `data:` prefix. */
  readBase64(uri: string): Promise<string>;
  /** Deletes downloads, PDFs, temporary files and cached images, but no durable photo. */
  clearCaches(): Promise<void>;
};

/** The camera's wall-clock reading: `YYYY-MM-DD` and `HH:mm`, with no time zone. */
export type CaptureTime = { date: string; time: string };

/** A temporary file of any image format, with its metadata. Pass it through ImageEncoder. */
export type PickedPhoto = { uri: string; capturedAt: CaptureTime | null };

/** A call resolves to an empty list when it is cancelled, or made while a picker is open. */
export type PhotoPicker = {
  /** Prompts only if the system still allows it. Call it before takePhoto. */
  requestCameraPermission(): Promise<Permission>;
  takePhoto(): Promise<PickedPhoto[]>;
  /** Opens the system's multi-select library picker, which needs no permission. */
  pickPhotos(): Promise<PickedPhoto[]>;
  /** Returns, once, the result of a picker that was open when Android killed the app. */
  getPendingPhotos(): Promise<PickedPhoto[]>;
};

export type JpegOptions = { maxEdge: number; /** From 0 to 1. */ quality: number };

export type EncodedImage = { uri: string; width: number; height: number };

export type ImageEncoder = {
  /**
   * Writes a temporary, upright JPEG without metadata, and never enlarges. Calls run one at a
   * time to bound memory. Rejects when the source cannot be decoded. On Android, a source that may
   * be transparent is written as WebP instead.
   */
  encodeImage(sourceUri: string, options: JpegOptions): Promise<EncodedImage>;
};

export type Coordinates = { lat: number; lng: number };

export type LocationProvider = {
  requestPermission(): Promise<Permission>;
  /** Never prompts or rejects: resolves to null without permission or a timely fix. */
  getCoordinates(): Promise<Coordinates | null>;
};

/** `title` becomes the file name; the printer removes unsafe characters and adds `.pdf`. */
type PdfRequest = { html: string; paperSize: PaperSize; title: string };

export type PdfFile = { uri: string; fileName: string };

export type Printer = {
  /**
   * True when the HTML must declare `@page { margin: 10mm }`. False when the printer applies
   * the margin itself, and the HTML must have no `@page` rule (iOS).
   */
  needsPageRule: boolean;
  /** The paper size of the device's region. */
  getDefaultPaperSize(): PaperSize;
  createPdf(request: PdfRequest): Promise<PdfFile>;
  /** Opens the print dialog. Resolves when cancelled, and ignores a call while it is open. */
  printPdf(pdf: PdfFile): Promise<void>;
};

export type HtmlViewProps = { html: string; accessibilityLabel: string };

/** A call resolves when it is cancelled, and is ignored while the share sheet is open. */
export type Sharing = {
  shareText(text: string): Promise<void>;
  /** `uri` names a local file from FileStore. */
  shareImage(uri: string): Promise<void>;
  sharePdf(pdf: PdfFile): Promise<void>;
};

/** `date` is the `YYYY-MM-DD` day that a tap opens. */
export type NotificationMessage = { title: string; body: string; date: string | null };

/** `fireAt` is in milliseconds since the epoch. */
export type ScheduledNotification = NotificationMessage & { id: string; fireAt: number };

export type Notifications = {
  getPermission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  listScheduled(): Promise<ScheduledNotification[]>;
  /** Replaces the one with the same id, and skips a past `fireAt`. iOS keeps at most 64. */
  scheduleNotification(notification: ScheduledNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  /** Shows a notification now, in the foreground too. Does nothing without permission. */
  showNotification(message: NotificationMessage): Promise<void>;
  /**
   * The tap that launched the app is held for the first listener, so subscribe once the
   * navigator is ready. Returns the unsubscribe function.
   */
  addTapListener(listener: (date: string | null) => void): () => void;
};

export type SystemSettings = {
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
};

export type BackgroundRefresh = {
  /** Call at module scope: a background launch evaluates the bundle but mounts no component. */
  setTask(handler: () => Promise<void>): void;
  /** Asks the system to run the task periodically. Idempotent. */
  registerTask(): Promise<void>;
};

export type ErrorKind = 'unhandled-error' | 'unhandled-rejection' | 'render-error' | 'sync-failure';

export type CrashReporter = {
  /** Sends the kind, the error's class and its stack frames, never its message. Never throws. */
  reportError(kind: ErrorKind, error: unknown): void;
};
