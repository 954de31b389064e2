import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MOVEMENT_NAMES } from '../../domain/practice/routine';
import { describePractised } from '../../domain/practice/wording';
import { useAppSelector } from '../../store/hooks';
import type { PractisedMovement } from '../../types/model/practice';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';

export function PractisedList({ movements }: { movements: PractisedMovement[] }): ReactNode {
  const numbersHidden = useAppSelector(state => state.practice.numbersHidden);
  return movements.map(movement => (
    <View key={movement.expression} style={layout.row}>
      <Icon name="check" size={18} colour="accent" />
      <View style={[layout.fill, layout.spread]}>
        <Text>{MOVEMENT_NAMES[movement.expression]}</Text>
        {!numbersHidden && (
          <Text variant="small" colour="secondary">
            {describePractised(movement)}
          </Text>
        )}
      </View>
    </View>
  ));
}
