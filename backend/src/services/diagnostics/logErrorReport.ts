import type { ErrorReport } from '@poppet/core';
import type { ServiceContext } from '../context';
import { consumeQuota } from '../quotas';

/** Every signed-out caller shares one quota. */
const SIGNED_OUT_QUOTA_ID = 'signed-out';

export async function logErrorReport(
  context: ServiceContext,
  userId: string | null,
  report: ErrorReport,
): Promise<void> {
  await consumeQuota(context, { userId: userId ?? SIGNED_OUT_QUOTA_ID, quotaName: 'errorReports' });
  context.logError(`app operation ${report.operation} failed`, report);
}
