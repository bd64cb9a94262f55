import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FormLayout, IconTile, Screen, ScreenHeader, SettingsGroup, Text } from '@/components/ui';
import { getServices } from '@/services';

import { ContactRow } from './ContactRow';

export interface PolicySection {
  icon: LucideIcon;
  title: string;
  paragraphs: string[];
}

interface PolicyPageProps {
  title: string;
  introduction: string;
  sections: PolicySection[];
}

export function PolicyPage({ title, introduction, sections }: PolicyPageProps): ReactElement {
  const { contactEmail } = getServices();
  return (
    <Screen>
      <ScreenHeader title={title} />
      <FormLayout className="gap-3 px-4">
        <Text className="pb-2">{introduction}</Text>
        {sections.map((section) => (
          <View
            key={section.title}
            className="gap-2.5 rounded-card border border-border bg-card p-3.5"
          >
            <View className="flex-row items-center gap-3">
              <IconTile icon={section.icon} />
              <Text role="heading" aria-level={2} variant="subheading" className="flex-1">
                {section.title}
              </Text>
            </View>
            {section.paragraphs.map((paragraph) => (
              <Text key={paragraph} variant="muted">
                {paragraph}
              </Text>
            ))}
          </View>
        ))}
        {contactEmail ? (
          <SettingsGroup>
            <ContactRow address={contactEmail} />
          </SettingsGroup>
        ) : null}
      </FormLayout>
    </Screen>
  );
}
