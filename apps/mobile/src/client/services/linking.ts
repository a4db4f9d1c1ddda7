import type { Unsubscribe } from './subscription';

export interface Linking {
  /** Rejects when no app can open `url`. */
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
  /** The URL that launched the app. */
  getInitialUrl(): Promise<string | null>;
  onUrl(listener: (url: string) => void): Unsubscribe;
}
