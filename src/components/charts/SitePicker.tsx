import type { ReactNode } from 'react';
import { SITE, SITES, type Site } from '../../domain/measures/sites';
import { Select } from '../ui/Select';

interface Props {
  site: Site;
  onChoose(site: Site): void;
}

const OPTIONS = SITES.map(({ key, label }) => ({ value: key, label }));

export function SitePicker({ site, onChoose }: Props): ReactNode {
  return (
    <Select
      label="Location"
      options={OPTIONS}
      value={site.key}
      onChoose={key => onChoose(SITE[key])}
    />
  );
}
