import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { palette, radius, size, space } from '../../config/theme';
import { useActiveSubject } from '../../hooks/useActiveSubject';
import { useTextRoom } from '../../hooks/useTextScale';
import { useAppDispatch } from '../../store/hooks';
import { subjectActivated } from '../../store/slices/activeSubject';
import { headerCode } from '../../utils/shortCode';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Press } from '../ui/Press';
import { Text } from '../ui/Text';
import { SubjectPicker } from './SubjectPicker';

/** Shows and changes the active subject: a pill on a picture, or a form's `wide` field. */
export function ActiveSubjectPill({ wide }: { wide?: boolean }): ReactNode {
  const subject = useActiveSubject();
  const dispatch = useAppDispatch();
  const [choosing, setChoosing] = useState(false);
  const roomy = useTextRoom() >= (wide ? 220 : 380);
  return (
    <>
      <Press
        aria-label={subject ? `Subject: ${headerCode(subject.code)}` : 'Choose a subject'}
        onPress={() => setChoosing(true)}
        style={[layout.row, wide ? [layout.card, styles.field] : styles.pill]}
      >
        {roomy && <Icon name="account" size={18} />}
        <Text
          variant={wide ? 'strong' : 'label'}
          numberOfLines={1}
          ellipsizeMode="middle"
          style={wide ? layout.fill : layout.shrink}
        >
          {headerCode(subject?.code ?? (wide ? 'Choose a subject' : 'Subject'))}
        </Text>
        <Icon name="chevron-down" size={20} />
      </Press>
      {choosing && (
        <SubjectPicker
          chosenId={subject?.id}
          onChoose={({ id }) => dispatch(subjectActivated(id))}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    minHeight: size.touch,
    gap: space.xs,
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderRadius: radius.pill,
    backgroundColor: palette.glass,
  },
  field: { minHeight: size.field, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
