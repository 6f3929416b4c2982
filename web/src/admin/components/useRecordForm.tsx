import { useState, type ComponentType, type ReactNode } from 'react';
import type { RecordFormProps } from './FormModal';

interface RecordForm<Item> {
  openForm: (record: Item | null) => void;
  /** Render it anywhere in the page. */
  formElement: ReactNode;
}

export function useRecordForm<Item>(Form: ComponentType<RecordFormProps<Item>>): RecordForm<Item> {
  const [target, setTarget] = useState<{ record: Item | null } | null>(null);

  return {
    openForm: (record) => setTarget({ record }),
    formElement: target && <Form record={target.record} onClose={() => setTarget(null)} />,
  };
}
