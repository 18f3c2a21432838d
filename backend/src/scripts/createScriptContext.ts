import { initializeApp } from 'firebase-admin/app';
import { createContext } from '../createContext';
import type { ServiceContext } from '../services/context';

const rejectSend = () => Promise.reject(new Error('a script has no mail or push credentials'));

/** The Firebase CLI sets GCLOUD_PROJECT for its deploy hooks and for `emulators:exec`. */
export function createScriptContext(projectId = process.env.GCLOUD_PROJECT): ServiceContext {
  if (!projectId) throw new Error('pass --project <project id>, or set GCLOUD_PROJECT');
  return createContext(initializeApp({ projectId }), {
    mailer: { sendEmail: rejectSend },
    pushSender: { sendPush: rejectSend },
    loadRenderer: () => Promise.reject(new Error('a script has no renderer')),
    functionsUrl: '',
    appDownloadUrl: '',
    supportEmail: '',
  });
}
