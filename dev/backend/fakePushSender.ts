import type { PushResult, PushSender } from '@poppet/backend/src/services/context';
import type { Push, PushDevice } from '@poppet/core';
import { createHash } from 'node:crypto';
import { appendFileSync, existsSync, mkdirSync, readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const PUSH_DIRECTORY = path.join(tmpdir(), 'poppet-pushes');

/** Records pushes in files, because the emulator runs each function in a process of its own. */
export class FakePushSender implements PushSender {
  constructor(private readonly directory: string) {}

  async sendPush({ token }: PushDevice, push: Push): Promise<PushResult> {
    mkdirSync(this.directory, { recursive: true });
    appendFileSync(this.getFilePath(token), `${JSON.stringify(push)}\n`);
    return 'sent';
  }

  /** Returns the oldest push first. */
  getPushes(token: string): Push[] {
    const filePath = this.getFilePath(token);
    if (!existsSync(filePath)) return [];
    const completeLines = readFileSync(filePath, 'utf8').split('\n').slice(0, -1);
    return completeLines.map(line => JSON.parse(line) as Push);
  }

  private getFilePath(token: string): string {
    return path.join(this.directory, createHash('sha256').update(token).digest('hex'));
  }
}
