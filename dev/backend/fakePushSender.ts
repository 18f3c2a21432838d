import type { PushDevice, PushResult, PushSender } from '@poppet/backend/src/services/context';
import type { NotificationMessage } from '@poppet/core';

/** Records pushes in memory. With `--inspect-functions`, all functions share one instance. */
export class FakePushSender implements PushSender {
  private readonly pushesByToken = new Map<string, NotificationMessage[]>();

  async sendPush({ token }: PushDevice, message: NotificationMessage): Promise<PushResult> {
    this.pushesByToken.set(token, [...this.getPushes(token), message]);
    return 'sent';
  }

  /** Returns the oldest push first. */
  getPushes(token: string): NotificationMessage[] {
    return this.pushesByToken.get(token) ?? [];
  }
}
