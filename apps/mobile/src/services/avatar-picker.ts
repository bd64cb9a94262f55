export interface AvatarPicker {
  /** Resolves to a base64 JPEG of AVATAR_SIZE_PX square, or to null when the user cancels. */
  pickAvatar(): Promise<string | null>;
}
