/** The iOS bundle identifier and the Android package name. */
export const APP_ID = 'app.wellmet';

/** The public identifiers of one deployment. */
export interface InviteSettings {
  /** Ends with a slash. */
  invitePageUrl: string;
  appleTeamId: string;
  /** The digits in the app's App Store URL. */
  appStoreId: string;
  /** The SHA-256 fingerprints of the Android signing certificates. */
  androidFingerprints: string[];
}
