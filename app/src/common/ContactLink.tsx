import { formatPhoneNumber, type Contact } from '@kezek/domain';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';
import { Text } from '../components/Text';
import { useOpenContact } from './useOpenContact';

interface ContactLinkProps extends Contact {
  /** The contact as its author wrote it. By default, the formatted `address`. */
  text?: string;
  style?: StyleProp<TextStyle>;
}

/** Replaces spaces and hyphens with their non-breaking forms. */
function preventLineBreaks(text: string): string {
  return text.replace(/ /g, '\u00A0').replace(/-/g, '\u2011');
}

/** A phone number or e-mail address that opens with a tap. It can be nested in a `Text`. */
export function ContactLink({ kind, address, text, style }: ContactLinkProps): ReactNode {
  const { callPhoneNumber, writeEmail } = useOpenContact();

  return (
    <Text
      role="link"
      tone="info"
      style={[styles.link, style]}
      onPress={() => (kind === 'phone' ? callPhoneNumber(address) : writeEmail(address))}
    >
      {kind === 'phone' ? preventLineBreaks(text ?? formatPhoneNumber(address)) : (text ?? address)}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
