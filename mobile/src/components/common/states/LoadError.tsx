import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { loadingRetried, type ListenerName } from '../../../state/sync/listenerErrorsSlice';
import { selectLoadError } from '../../../state/sync/loadStatus';
import { ErrorState } from './ErrorState';

export function LoadError({ source, title }: { source: ListenerName; title: string }) {
  const dispatch = useAppDispatch();
  const errorCode = useAppSelector(state => selectLoadError(state, source));

  return (
    <ErrorState
      title={title}
      errorCode={errorCode ?? 'unknown'}
      onRetry={() => dispatch(loadingRetried())}
    />
  );
}
