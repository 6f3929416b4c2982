export type AdminErrorCode =
  | 'phone_in_use'
  | 'last_admin'
  | 'name_in_use'
  | 'reference_archived'
  | 'used_by_dish'
  | 'used_by_employee'
  | 'used_by_window'
  | 'has_open_work'
  | 'invalid_price'
  | 'ambiguous_price'
  | 'break_too_long'
  | 'shifts_overlap';
