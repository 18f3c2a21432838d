import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { createDatabase } from './database/database';
import type { Environment, ServiceContext } from './services/context';

export function createContext(app: App, environment: Environment): ServiceContext {
  return {
    ...environment,
    database: createDatabase(getFirestore(app)),
    auth: getAuth(app),
    getTime: () => Timestamp.now(),
    getRandomNumber: Math.random,
    logInfo: logger.info,
    logError: logger.error,
  };
}
