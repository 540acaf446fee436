import { composeAsync } from 'expo-mail-composer';
import { mailComposer } from '../mailComposer';

jest.mock('expo-mail-composer', () => ({ composeAsync: jest.fn(async () => ({ status: 'sent' })) }));

const MAIL = { recipient: 'support@blockbell.example', subject: 'Blockbell', body: 'Version 1.0.0' };

test('opens the composer with the recipient, subject and body', async () => {
  await mailComposer.composeMail(MAIL);

  expect(composeAsync).toHaveBeenLastCalledWith({
    recipients: ['support@blockbell.example'],
    subject: 'Blockbell',
    body: 'Version 1.0.0',
  });
});

test('rejects when the phone has no mail account', async () => {
  composeAsync.mockRejectedValueOnce(new Error('Mail services are not available'));

  await expect(mailComposer.composeMail(MAIL)).rejects.toThrow('Mail services are not available');
});
