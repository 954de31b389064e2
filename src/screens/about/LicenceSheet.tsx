import { Fragment, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { List } from '../../components/ui/List';
import { Row } from '../../components/ui/Row';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import { space } from '../../config/theme';
import type { Licence, LicenceFile, Part } from './licences';

interface PartProps {
  part: Part<number>;
  licences: Licence[];
  open: boolean;
  onPress(): void;
}

function PartRow({ part: { name, notices }, licences, open, onPress }: PartProps): ReactNode {
  return (
    <View>
      <Row
        title={name}
        subtitle={`${licences[notices[0].licence].title}\n${notices[0].copyright[0]}`}
        endIcon={open ? 'chevron-up' : 'chevron-down'}
        aria-expanded={open}
        onPress={onPress}
      />
      {open && (
        <View style={styles.notices}>
          {notices.map(({ copyright, licence }, at) => (
            <Fragment key={at}>
              <Text variant="label" level={3}>
                {licences[licence].title}
              </Text>
              {[...copyright, ...licences[licence].paragraphs].map((words, order) => (
                <Text key={order} variant="small" colour="secondary">
                  {words}
                </Text>
              ))}
            </Fragment>
          ))}
        </View>
      )}
    </View>
  );
}

export function LicenceSheet({
  licences,
  parts,
  onClose,
}: LicenceFile & { onClose(): void }): ReactNode {
  // Kept here, since the list drops a row that scrolls out of sight.
  const [opened, setOpened] = useState<Record<string, boolean>>({});
  return (
    <Sheet title="Licences" scroll={false} onClose={onClose}>
      <List
        data={parts}
        extraData={opened}
        keyExtractor={part => part.name}
        renderItem={({ item }) => (
          <PartRow
            part={item}
            licences={licences}
            open={Boolean(opened[item.name])}
            onPress={() => setOpened({ ...opened, [item.name]: !opened[item.name] })}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  notices: { gap: space.md, padding: space.lg },
});
