import { SIDE_COLUMNS, type Column } from '../../components/charts/FigureTable';
import type { Site } from '../../domain/measures/sites';
import type { OpenedTake } from '../../services/database/takes';

/** What each tab of Analysis is given. */
export interface PanelProps extends OpenedTake {
  site: Site;
  onChooseSite(site: Site): void;
}

export const columnsOf = (site: Site): Column[] => (site.pair ? SIDE_COLUMNS : [{ name: 'Value' }]);
