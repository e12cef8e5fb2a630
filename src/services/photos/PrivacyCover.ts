export interface PrivacyCover {
  /** While enabled, the app switcher shows nothing of the app. Resolves once it is in effect. */
  setEnabled(isEnabled: boolean): Promise<void>;
}
