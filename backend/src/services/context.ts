import type { Push, PushDevice } from '@poppet/core';
import type { Auth } from 'firebase-admin/auth';
import type { Timestamp } from 'firebase-admin/firestore';
import type { Database } from '../database/database';
import type { Renderer } from './picture';

export interface Email {
  to: string;
  subject: string;
  text: string;
  html?: string;
  /** Accepts the one-click POST request of RFC 8058. */
  unsubscribeUrl?: string;
}

/** The SMTP server rejected the recipient's address with a permanent error. */
export class RecipientRejectedError extends Error {}

export interface Mailer {
  sendEmail(email: Email): Promise<void>;
}

export type PushResult = 'sent' | 'invalid_token';

export interface PushSender {
  /** Rejects for every failure other than a token that the platform no longer accepts. */
  sendPush(device: PushDevice, push: Push): Promise<PushResult>;
}

/** The dependencies that an entry point provides. */
export interface Environment {
  mailer: Mailer;
  pushSender: PushSender;
  /** Loads the art and the graphics library, which would slow the start of every other function. */
  loadRenderer: () => Promise<Renderer>;
  /** Base URL of the HTTPS functions, without a trailing slash. */
  functionsUrl: string;
  appDownloadUrl: string;
  supportEmail: string;
}

export interface ServiceContext extends Environment {
  database: Database;
  auth: Auth;
  getTime: () => Timestamp;
  /** Returns a number in [0, 1). */
  getRandomNumber: () => number;
  logInfo: (message: string) => void;
  logError: (message: string, error: unknown) => void;
}
