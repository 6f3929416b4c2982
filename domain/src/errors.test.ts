import { z } from 'zod';
import { parseInput } from './errors';

test('replaces half an emoji and keeps a whole one', () => {
  const schema = z.object({ notes: z.array(z.string()) });

  expect(parseInput(schema, { notes: ['🙂\uD83D'] })).toEqual({ notes: ['🙂\uFFFD'] });
});

test('names the field and the limit of oversized input', () => {
  const schema = z.object({ note: z.string().max(3) });

  expect(() => parseInput(schema, { note: 'abcd' })).toThrow(
    expect.objectContaining({ code: 'input_too_large', params: { field: 'note', maximum: 3 } }),
  );
});
