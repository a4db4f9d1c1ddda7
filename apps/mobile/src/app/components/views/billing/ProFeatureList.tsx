import type { ProFeature } from '@wellmet/core';
import { ListRow } from '../../ui/elements/ListRow';
import { RowGroup } from '../../ui/elements/RowGroup';
import { Section } from '../../ui/layout/Section';
import { PRO_FEATURE_SUMMARIES } from './pro-features';

export function ProFeatureList({ omittedFeature }: { omittedFeature?: ProFeature }) {
  return (
    <Section title={omittedFeature ? 'Also in Pro' : 'What Pro adds'}>
      <RowGroup>
        {Object.entries(PRO_FEATURE_SUMMARIES)
          .filter(([feature]) => feature !== omittedFeature)
          .map(([feature, { icon, title, description }]) => (
            <ListRow key={feature} icon={icon} title={title} subtitle={description} />
          ))}
      </RowGroup>
    </Section>
  );
}
