import { createElement, lazy, Suspense, type ComponentType } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useOnline } from '../../hooks/useOnline.ts';

/**
 * A component whose code is left out of a browser's first load. `Fallback` shows until it arrives, and is given
 * `onRetry` if it does not. React remembers a failed load, so each new try needs a new `lazy`.
 */
export function lazily<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
  Fallback: ComponentType<NoInfer<Props> & { onRetry?: () => void }>,
) {
  let loaded = lazy(load);
  const renew = () => void (loaded = lazy(load));
  const Current = (props: Props) => createElement(loaded, props);

  return function Lazily(props: Props) {
    return (
      <ErrorBoundary
        resetKeys={[useOnline()]}
        onError={renew}
        fallbackRender={({ resetErrorBoundary }) => <Fallback {...props} onRetry={resetErrorBoundary} />}
      >
        <Suspense fallback={<Fallback {...props} />}>
          <Current {...props} />
        </Suspense>
      </ErrorBoundary>
    );
  };
}
