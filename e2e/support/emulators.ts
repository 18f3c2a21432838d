import { DEFAULT_PORTS, getCallablesUrl, PROJECT_ID } from '@poppet/dev/emulatorAddresses';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

const HOST = '127.0.0.1';
const AUTH_HOST = `${HOST}:${DEFAULT_PORTS.auth}`;
const CALLABLES_URL = getCallablesUrl(HOST, DEFAULT_PORTS.functions);

process.env.FIREBASE_AUTH_EMULATOR_HOST = AUTH_HOST;
process.env.FIRESTORE_EMULATOR_HOST = `${HOST}:${DEFAULT_PORTS.firestore}`;
process.env.METADATA_SERVER_DETECTION = 'none';

const adminApp = initializeApp({ projectId: PROJECT_ID }, 'e2e');
export const adminAuth = getAuth(adminApp);
export const adminFirestore = getFirestore(adminApp);

async function postJson(url, body, headers = {}) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  if (!response.ok)
    throw new Error(`POST ${url} returned ${response.status}: ${await response.text()}`);
  return response.json();
}

export async function getIdToken({ email, password }) {
  const url = `http://${AUTH_HOST}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=e2e`;
  const { idToken } = await postJson(url, { email, password, returnSecureToken: true });
  return idToken;
}

export async function callEndpoint(account, name, data = {}) {
  const { result } = await postJson(
    `${CALLABLES_URL}/${name}`,
    { data },
    { Authorization: `Bearer ${account.idToken}` },
  );
  return result;
}

/** Returns the e-mails that Firebase Authentication sent to `email`, as `{requestType, oobLink}`. */
export async function getAuthEmails(email) {
  const response = await fetch(`http://${AUTH_HOST}/emulator/v1/projects/${PROJECT_ID}/oobCodes`);
  const { oobCodes } = await response.json();
  return oobCodes.filter(oobCode => oobCode.email === email);
}

export const EMULATOR_URL = /:(5001|8080|9099)\//;
