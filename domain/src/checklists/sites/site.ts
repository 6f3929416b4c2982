export interface Site {
  id: string;
  name: string;
  lat: number;
  lng: number;
  radiusM: number;
  createdBy: string;
  isArchived: boolean;
}
