import { splitTextByContacts } from './splitTextByContacts';
import { countUnreadMessages, createTextPreview } from './thread';

function listContactAddresses(text) {
  return splitTextByContacts(text, 'KZ').flatMap(({ contact }) => (contact ? [contact.address] : []));
}

describe('splitTextByContacts', () => {
  test.each([
    ['Call 8 (701) 555-01-42, please', ['+77015550142']],
    ['тел.:+77015550142', ['+77015550142']],
    ['Write to a.kim+hotel@example.com.', ['a.kim+hotel@example.com']],
    ['87015550142@example.com or +86 138 0013 8000', ['87015550142@example.com', '+8613800138000']],
    ['Room 204 on 08.01.2027 at 19:30, 15 000 tenge', []],
  ])('finds the contacts in "%s"', (text, expected) => {
    expect(listContactAddresses(text)).toEqual(expected);
  });

  test('keeps the text as it was written', () => {
    const segments = splitTextByContacts('Call 8 701 555 01 42 now', 'KZ');

    expect(segments.map(({ text }) => text)).toEqual(['Call ', '8 701 555 01 42', ' now']);
  });
});

describe('countUnreadMessages', () => {
  const thread = { messageCount: 5, answeredCount: 4, readCounts: { aigerim: 2 } };

  test("counts a colleague's reply in a request's thread", () => {
    expect(countUnreadMessages({ ...thread, threadType: 'request' }, 'aigerim')).toBe(3);
  });

  test("counts only what follows a colleague's reply in a client chat", () => {
    expect(countUnreadMessages({ ...thread, threadType: 'client' }, 'aigerim')).toBe(1);
  });
});

test('createTextPreview does not split an emoji', () => {
  expect(createTextPreview(`${'a'.repeat(119)}😀😀`).slice(118)).toBe('a😀…');
});
