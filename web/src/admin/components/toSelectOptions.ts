export function toSelectOptions(records: { id: string; name: string }[]): { value: string; label: string }[] {
  return records.map(({ id, name }) => ({ value: id, label: name }));
}
