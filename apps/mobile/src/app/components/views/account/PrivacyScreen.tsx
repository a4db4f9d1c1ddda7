import { Screen } from '../../ui/layout/Screen';
import { Section } from '../../ui/layout/Section';
import { FactList } from './FactList';
import { PRIVACY_SECTIONS } from './privacy-sections';

export function PrivacyScreen() {
  return (
    <Screen title="Privacy">
      {PRIVACY_SECTIONS.map(({ title, facts }) => (
        <Section key={title} title={title}>
          <FactList facts={facts} />
        </Section>
      ))}
    </Screen>
  );
}
