import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';

export function NothingTracked(): ReactNode {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="face-recognition"
      title="No face was tracked"
      message="There is nothing to measure in this recording. Record again with the whole face in view and in even light."
    >
      <Button
        label="Go to the live screen"
        onPress={() => navigation.navigate('Tabs', { screen: 'Live' }, { pop: true })}
      />
    </EmptyState>
  );
}
