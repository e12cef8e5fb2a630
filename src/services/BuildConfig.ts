/** Values that are fixed when the app is built. The entry point passes them in. */
export interface BuildConfig {
  version: string;
  /** The address of the Ironsage server. */
  apiBaseUrl: string;
  /** The mail address that outside services and users can write to. */
  contactAddress: string;
}
