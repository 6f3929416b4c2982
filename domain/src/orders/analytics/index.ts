export interface SalesSummary {
  id: string;
}
