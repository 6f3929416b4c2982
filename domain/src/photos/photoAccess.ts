import { hasPermission, isPermissionEnabled, type Permission, type Principal } from '../core';

/** Who may read the record that a photo is attached to. */
export type PhotoReader = { permission: Permission } | { employeeId: string };

export interface PhotoAccess {
  /** Null for the platform. */
  uploaderId: string | null;
  /** Empty until the photo is attached to a record. */
  readers: PhotoReader[];
  /** Null once the photo is attached. */
  expiresAtMs: number | null;
}

interface PhotoCaller {
  business: Principal['business'];
  /** Absent for the platform. */
  employee?: Principal['employee'];
  nowMs: number;
}

/** The permissions whose records the platform API serves. */
const PLATFORM_PERMISSIONS: Permission[] = ['requests.handle', 'bookings.handle', 'passes.check'];

function isPhotoReader({ business, employee }: PhotoCaller, reader: PhotoReader): boolean {
  if ('employeeId' in reader) return reader.employeeId === employee?.id;
  if (employee) return hasPermission({ business, employee }, reader.permission);
  return PLATFORM_PERMISSIONS.includes(reader.permission) && isPermissionEnabled(business, reader.permission);
}

export function isPhotoExpired({ expiresAtMs }: PhotoAccess, nowMs: number): boolean {
  return expiresAtMs !== null && expiresAtMs <= nowMs;
}

export function isPhotoUploader({ employee }: PhotoCaller, photo: PhotoAccess): boolean {
  return photo.uploaderId === (employee?.id ?? null);
}

export function canAttachPhoto(caller: PhotoCaller, photo: PhotoAccess): boolean {
  return isPhotoUploader(caller, photo) && !isPhotoExpired(photo, caller.nowMs);
}

export function canReadPhoto(caller: PhotoCaller, photo: PhotoAccess): boolean {
  if (photo.readers.length === 0) return canAttachPhoto(caller, photo);
  return photo.readers.some((reader) => isPhotoReader(caller, reader));
}
