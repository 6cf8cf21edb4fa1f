import type { HexColor } from '@/constants/theme';
import type { CalendarDate } from '@/lib/dates/calendar-date';
import type { CalendarMonth, Weekday } from '@/lib/dates/calendar-month';
import type { EntryType } from '@/lib/entries/entry';
import type { DeviceLocale, Language } from '@/lib/i18n/locale';
import type { ThemeMode } from '@/lib/settings/settings';

/** Everything that the app needs from the device. The root component receives one instance. */
export interface Services {
  sqlite: SqliteDriver;
  notifier: Notifier;
  authenticator: Authenticator;
  files: Files;
  pdfRenderer: PdfRenderer;
  /** Null on a platform without a widget. */
  widget: WidgetUpdater | null;
  lifecycle: Lifecycle;
  links: LinkSource;
  systemUi: SystemUi;
  appVersion: string;
  generateId(): string;
  getLocale(): DeviceLocale;
}

export type Unsubscribe = () => void;

export type SqlValue = string | number | null;

export interface SqlConnection {
  executeScript(script: string): Promise<void>;
  runStatement(statement: string, parameters?: SqlValue[]): Promise<void>;
  queryRows<Row>(statement: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface SqliteDriver {
  /** Resolves to the same connection until `quarantineDatabase` is called. */
  openConnection(): Promise<SqlConnection>;
  /** Closes the connection and renames the database with its `-wal` and `-shm` files. */
  quarantineDatabase(): Promise<void>;
}

export interface NotificationContent {
  title: string;
  body: string;
  entryId: string;
  /** Selects the action button: "Mark as paid" or "Mark as received". */
  entryType: EntryType;
  dueDate: CalendarDate;
}

export interface ScheduledNotification {
  id: string;
  /** An ISO datetime. */
  fireAt: string;
  sound: boolean;
  content: NotificationContent;
}

export interface NotificationResponse {
  action: 'open' | 'mark-paid';
  content: NotificationContent;
}

export interface NotifierLabels {
  soundChannel: string;
  silentChannel: string;
  markPaidAction: Record<EntryType, string>;
}

/** `requestable` means not granted, while the system would still show its prompt. */
export type NotificationPermission = 'granted' | 'requestable' | 'denied';

export interface Notifier {
  /** Creates the channels and action buttons. Call it before scheduling or requesting permission. */
  configure(labels: NotifierLabels): Promise<void>;
  /** Replaces a pending notification that has the same `id`. */
  schedule(id: string, fireAt: string, sound: boolean, content: NotificationContent): Promise<void>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  listPending(): Promise<ScheduledNotification[]>;
  /** Lists the notifications that are showing in the system tray. */
  listDelivered(): Promise<ScheduledNotification[]>;
  dismiss(id: string): Promise<void>;
  permission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Reports whether the user turned off the Android channel that `sound` selects. */
  isChannelBlocked(sound: boolean): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  /** Reports each tap once, including the one that launched the app. */
  subscribeToResponses(listener: (response: NotificationResponse) => void): Unsubscribe;
}

export interface Authenticator {
  /** True for a credential of any kind, a PIN included. May reject. */
  hasDeviceLock(): Promise<boolean>;
  /** Resolves to true only on success. May reject. */
  authenticate(promptMessage: string): Promise<boolean>;
}

export type MimeType = 'text/csv' | 'application/pdf' | 'application/json';

export interface PickedFile {
  uri: string;
  sizeBytes: number;
}

export interface Files {
  /** Writes UTF-8 `text` to the cache, replacing a file of that name, and resolves to its URI. */
  writeTemporaryFile(fileName: string, text: string): Promise<string>;
  /** Resolves in the same way whether the user shared the file or cancelled. */
  shareFile(uri: string, mimeType: MimeType): Promise<void>;
  /** Resolves to null on cancel. */
  pickFile(): Promise<PickedFile | null>;
  /** May keep a byte order mark, and may reject on binary content. */
  readText(uri: string): Promise<string>;
  /**
   * Saves to a directory that the user picks, and resolves to false on cancel.
   * Null where the share sheet can always save a file.
   */
  saveToDirectory:
    ((fileName: string, mimeType: MimeType, text: string) => Promise<boolean>) | null;
  /** Deletes exported files and the copies of picked files. */
  deleteTemporaryFiles(): Promise<void>;
}

/** Page dimensions in points. */
export interface PdfPage {
  width: number;
  height: number;
  margin: number;
}

export interface PdfRenderer {
  /** Applies `page.margin` itself, so `html` sets no `@page` rule. Resolves to the file's URI. */
  renderPdf(html: string, fileName: string, page: PdfPage): Promise<string>;
}

export interface WidgetSnapshot {
  month: CalendarMonth;
  /** The days of `month` that have entries. */
  days: number[];
}

/** All that the widget knows while the app is closed. */
export interface WidgetState {
  snapshots: WidgetSnapshot[];
  theme: ThemeMode;
  accentColor: string;
  language: Language;
  firstWeekday: Weekday;
}

export interface WidgetUpdater {
  /** Stores `state` and redraws the widgets on the home screen. */
  updateWidget(state: WidgetState): Promise<void>;
}

export type LifecycleStatus = 'active' | 'inactive' | 'background';

export interface Lifecycle {
  getStatus(): LifecycleStatus;
  subscribe(listener: (status: LifecycleStatus) => void): Unsubscribe;
}

export interface LinkSource {
  /** Reports each URL once, including the one that launched the app. */
  subscribe(listener: (url: string) => void): Unsubscribe;
}

export interface SystemUi {
  /** Makes native dialogs, the keyboard and the window background follow the app's theme. */
  applyTheme(theme: ThemeMode, backgroundColor: HexColor): void;
  hideSplashScreen(): void;
  playLightHaptic(): void;
}
