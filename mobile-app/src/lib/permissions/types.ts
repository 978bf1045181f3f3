export type Permission = 'camera' | 'microphone' | 'saveMedia' | 'contacts';

export type PermissionRequests = Record<Permission, () => Promise<{ granted: boolean }>>;
