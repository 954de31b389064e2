import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { PractisedList } from '../../components/practice/PractisedList';
import { Card } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { Sheet } from '../../components/ui/Sheet';
import { useDatabase } from '../../hooks/useDatabase';
import { deletePractice } from '../../services/database/practices';
import type { Practice } from '../../types/model/practice';
import { ask, type Question } from '../../utils/ask';

const REMOVE: Question = {
  title: 'Remove this practice?',
  message: 'It will leave your diary. Any recording that you kept of it stays.',
  confirmLabel: 'Remove',
  danger: true,
};

interface Props {
  title: string;
  practices: Practice[];
  onClose(): void;
}

export function PracticesSheet({ title, practices, onClose }: Props): ReactNode {
  const db = useDatabase();

  async function remove(id: string): Promise<void> {
    if (await ask(REMOVE)) {
      await deletePractice(db, id);
      if (practices.length === 1) {
        onClose();
      }
    }
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {[...practices].reverse().map(({ id, startedAt, movements }) => {
        const when = format(startedAt, 'EEEE, HH:mm');
        return (
          <Card
            key={id}
            title={when}
            aside={
              <IconButton
                bare
                icon="delete-outline"
                label={`Remove ${when}`}
                onPress={() => remove(id)}
              />
            }
          >
            <PractisedList movements={movements} />
          </Card>
        );
      })}
    </Sheet>
  );
}
