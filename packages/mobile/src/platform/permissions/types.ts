// What the user has allowed the app to use.

export const PERMISSIONS = [
  'motion',
  'location',
  'notifications',
  'bluetooth',
] as const;

export type Permission = (typeof PERMISSIONS)[number];

/**
 * `askable` shows the system's prompt; `denied` needs the system's settings;
 * `unavailable` means that the phone lacks the hardware.
 */
export type PermissionStatus = 'granted' | 'askable' | 'denied' | 'unavailable';

export type PermissionStatuses = Record<Permission, PermissionStatus>;

export interface Permissions {
  check(): Promise<PermissionStatuses>;
  request(permission: Permission): Promise<void>;
  openSettings(permission: Permission): Promise<void>;
}
