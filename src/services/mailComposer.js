import { composeAsync } from 'expo-mail-composer';

export const mailComposer = {
  /** Rejects when Android has no mail app, or Apple Mail has no account. */
  async composeMail({ recipient, subject, body }) {
    await composeAsync({ recipients: [recipient], subject, body });
  },
};
