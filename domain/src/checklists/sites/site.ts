export const MIN_SITE_RADIUS_METERS = 20;
export const MAX_SITE_RADIUS_METERS = 1000;
export const DEFAULT_SITE_RADIUS_METERS = 100;
export const MAX_SITE_COUNT = 300;
export const MAX_CHECKLISTS_PER_SITE = 20;

export interface Site {
  id: string;
  name: string;
  lat: number;
  lng: number;
  radiusM: number;
  createdBy: string;
  isArchived: boolean;
}
