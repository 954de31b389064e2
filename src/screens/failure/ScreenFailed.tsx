import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { Button } from '../../components/ui/Button';
import { Failure } from './Failure';

export function ScreenFailed({ error, resetErrorBoundary }: FallbackProps): ReactNode {
  const navigation = useNavigation();
  return (
    <Failure
      title="This screen ran into a problem"
      message="Your saved subjects and recordings are safe."
      cause={error}
    >
      <Button kind="main" label="Try again" onPress={resetErrorBoundary} />
      {navigation.canGoBack() && <Button label="Go back" onPress={navigation.goBack} />}
    </Failure>
  );
}
