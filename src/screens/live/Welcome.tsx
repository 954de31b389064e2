import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Icon, type IconName } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { layout } from '../../components/ui/layout';
import { Text } from '../../components/ui/Text';
import { size, space } from '../../config/theme';
import { useLiveFace } from '../../hooks/useLiveFace';
import { useAppDispatch } from '../../store/hooks';
import { preferencesChanged } from '../../store/slices/preferences';

const POINTS: [IconName, string][] = [
  ['scale-balance', 'Measures how a face moves'],
  ['camera-off-outline', 'Keeps numbers, never a picture'],
  ['cellphone-lock', 'Shares nothing unless you do'],
];
const welcomed = preferencesChanged({ welcomed: true });

/** The first launch's one glance. It blocks nothing, and goes once the person has moved on. */
export function Welcome(): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { status, askPermission } = useLiveFace();
  const mustAsk = status === 'undetermined';
  useEffect(
    () => navigation.addListener('blur', () => mustAsk || dispatch(welcomed)),
    [navigation, dispatch, mustAsk],
  );
  return (
    <Card>
      <Text variant="strong" level={2} style={styles.title}>
        Welcome
      </Text>
      {POINTS.map(([icon, text]) => (
        <View key={icon} style={layout.row}>
          <Icon name={icon} size={18} colour="accent" />
          <Text variant="small" style={layout.fill}>
            {text}
          </Text>
        </View>
      ))}
      {mustAsk ? (
        <Button
          kind="main"
          label="Turn on the camera"
          onPress={() => askPermission().then(() => dispatch(welcomed))}
          style={styles.ask}
        />
      ) : (
        <IconButton
          bare
          icon="close"
          label="Dismiss the welcome"
          onPress={() => dispatch(welcomed)}
          style={styles.dismiss}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { marginRight: size.touch },
  ask: { marginTop: space.sm },
  dismiss: { position: 'absolute', top: space.xs, right: space.xs },
});
