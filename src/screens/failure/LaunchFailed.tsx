import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { Button } from '../../components/ui/Button';
import { Failure } from './Failure';

export function LaunchFailed({ error, resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <Failure
      title="Your data could not be opened"
      message="Nothing has been changed or deleted. Do not uninstall Mimetry, as that would delete it."
      cause={error}
    >
      <Button kind="main" label="Try again" onPress={resetErrorBoundary} />
    </Failure>
  );
}
