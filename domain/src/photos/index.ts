export type PhotoErrorCode = never;
