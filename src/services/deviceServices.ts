import { createDevicePhotoFiles } from './devicePhotoFiles';
import { createDeviceReminders } from './deviceReminders';
import { createDeviceSharing } from './deviceSharing';
import { createDeviceTokenStorage } from './deviceTokenStorage';
import type { Services } from './types';

/** The services that need the phone alone, and no server or store account. */
export type LocalServices = Omit<Services, 'apiUrl' | 'billing' | 'push'>;

export function createDeviceServices(): LocalServices {
  return {
    tokenStorage: createDeviceTokenStorage(),
    photoFiles: createDevicePhotoFiles(),
    reminders: createDeviceReminders(),
    sharing: createDeviceSharing(),
  };
}
