import type { ReactNode } from 'react';
import { Card } from '../components/Card';
import { Field } from '../components/Field';
import { ContactText } from './ContactText';

/** A labelled comment, report or resolution. Renders nothing if `text` is null. */
export function ContactTextCard({ label, text }: { label: string; text: string | null }): ReactNode {
  if (text === null) return null;

  return (
    <Card>
      <Field label={label}>
        <ContactText text={text} />
      </Field>
    </Card>
  );
}
