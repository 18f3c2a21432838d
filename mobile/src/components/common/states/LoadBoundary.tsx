import type { ReactNode } from 'react';
import { useAppSelector } from '../../../state/hooks';
import type { LoadableSource } from '../../../state/sync/listenerErrorsSlice';
import { selectLoadStatus } from '../../../state/sync/loadStatus';
import { LoadError } from './LoadError';

interface LoadBoundaryProps {
  source: LoadableSource;
  skeleton: ReactNode;
  errorTitle: string;
  children: ReactNode;
}

/** Shows `children` once `source` has data, and its loading or error state until then. */
export function LoadBoundary({ source, skeleton, errorTitle, children }: LoadBoundaryProps) {
  const status = useAppSelector(state => selectLoadStatus(state, source));

  if (status === 'loading') return skeleton;
  if (status === 'error') return <LoadError source={source} title={errorTitle} />;
  return children;
}
