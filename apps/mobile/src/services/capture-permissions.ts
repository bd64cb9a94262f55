/** Access to the camera and the microphone, which the app always needs together. */
export interface CapturePermissions {
  /** Resolves to whether both are granted, without prompting. */
  checkAccess(): Promise<boolean>;
  /** Prompts where the system still allows it, and resolves to whether both are granted. */
  requestAccess(): Promise<boolean>;
  openSettings(): Promise<void>;
}
