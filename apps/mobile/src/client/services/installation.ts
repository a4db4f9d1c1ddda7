export interface Installation {
  /** When the app was installed on this phone. A copy of the app's storage does not include it. */
  getInstalledAtMs(): Promise<number>;
}
