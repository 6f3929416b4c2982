import { splitTextByContacts } from '@kezek/domain';
import { useMemo, type ReactNode } from 'react';
import { Text } from '../components/Text';
import { useSession } from '../data/session/sessionContexts';
import type { TextVariant } from '../theme/theme';
import { ContactLink } from './ContactLink';

interface ContactTextProps {
  text: string;
  variant?: TextVariant;
  /** For text on a coloured background; links then have this colour too. */
  color?: string;
}

/** A user's text, in which phone numbers and e-mail addresses open with a tap. */
export function ContactText({ text, variant, color }: ContactTextProps): ReactNode {
  const { country } = useSession().business;
  const segments = useMemo(() => splitTextByContacts(text, country), [text, country]);
  const style = color === undefined ? undefined : { color };

  return (
    <Text variant={variant} style={style}>
      {segments.map((segment, index) =>
        segment.contact ? (
          <ContactLink key={index} {...segment.contact} text={segment.text} style={style} />
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}
