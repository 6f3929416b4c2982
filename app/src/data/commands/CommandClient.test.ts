import { CommandError, DAY_MS, MINUTE_MS } from '@kezek/domain';
import { CommandClient } from './CommandClient';

test('refuses a command once it is closed', async () => {
  const client = new CommandClient({}, {});
  client.close();

  const result = client.send('takeCall', { callId: 'call-1' }, 'command-1');

  await expect(result).rejects.toMatchObject({ code: 'session_ended' });
});

test.each([
  ['a minute', MINUTE_MS, 'first-id'],
  ['a day', DAY_MS, 'new-id'],
])('gives an action repeated %s after a timeout its commandId', async (_description, delayMs, expectedId) => {
  const client = new CommandClient({ device: { generateId: () => 'new-id' } }, {});
  jest.spyOn(client, 'send').mockRejectedValue(new CommandError('timeout', 'No reply.'));
  await client.sendUserAction('takeCall', { callId: 'call-1' }, 'first-id').catch(() => undefined);

  jest.spyOn(Date, 'now').mockReturnValueOnce(Date.now() + delayMs);

  expect(client.getUserActionId('takeCall', { callId: 'call-1' })).toBe(expectedId);
});
