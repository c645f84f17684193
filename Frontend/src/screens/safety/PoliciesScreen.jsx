import { getPolicies } from '@glowworm/domain/policies';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { StackHeader } from '../../components/common/Headers';
import { Column } from '../../components/common/Layout';
import { ScrollScreen } from '../../components/common/Screen';
import { useServices } from '../../context/ServicesContext';
import { colors } from '../../utils/tokens';

export function PoliciesScreen() {
  const { settings } = useServices();
  return (
    <ScrollScreen header={<StackHeader title="Rules and privacy" />}>
      {getPolicies(settings.contactEmail).map(({ slug, title, sections }) => (
        <Card key={slug} gap="md">
          <AppText role="heading" aria-level={2} variant="heading" color={colors.glow}>
            {title}
          </AppText>
          {sections.map(({ heading, paragraphs }) => (
            <Column key={heading} gap="sm">
              <AppText role="heading" aria-level={3} variant="label">
                {heading}
              </AppText>
              {paragraphs.map((paragraph) => (
                <AppText key={paragraph} selectable>
                  {paragraph}
                </AppText>
              ))}
            </Column>
          ))}
        </Card>
      ))}
    </ScrollScreen>
  );
}
