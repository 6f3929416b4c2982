import { CommandClient } from './CommandClient';

test('refuses a command once it is closed', async () => {
  const client = new CommandClient({}, {});
  client.close();

  const result = client.send('takeCall', { callId: 'call-1' }, 'command-1');

  await expect(result).rejects.toMatchObject({ code: 'session_ended' });
});
