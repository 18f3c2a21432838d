import type { ServiceContext } from '@poppet/backend/src/services/context';
import type { Duration } from 'date-fns';
import { sub } from 'date-fns/sub';
import { Timestamp } from 'firebase-admin/firestore';

/** Returns a context whose clock is fixed at `age` before the clock of `context`. */
export function backdateContext(context: ServiceContext, age: Duration): ServiceContext {
  const time = Timestamp.fromDate(sub(context.getTime().toDate(), age));
  return { ...context, getTime: () => time };
}
