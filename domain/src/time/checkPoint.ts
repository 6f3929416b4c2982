/** A printed QR code at a site. The code itself is in a server-only document. */
export interface CheckPoint {
  id: string;
  siteId: string;
  name: string;
}
