import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { ScreenFailed } from '../screens/failure/ScreenFailed';

/** A navigator's `screenLayout`: a screen that throws takes only itself down. */
export function guarded({ children }: { children: ReactElement }): ReactElement {
  return <ErrorBoundary FallbackComponent={ScreenFailed}>{children}</ErrorBoundary>;
}
