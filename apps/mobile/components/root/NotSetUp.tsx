import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { SettingProblem } from '@/lib/settings';
import { Frame } from './Frame';

/** Shown in place of the app by a build whose settings are missing or wrong. */
export function NotSetUp({ problems }: { problems: SettingProblem[] }): ReactNode {
  return (
    <Frame>
      <ScrollView contentContainerClassName="w-full max-w-column grow justify-center gap-5 self-center px-5 py-16">
        <Text variant="eyebrow">Banquette</Text>
        <Text variant="title" role="heading">
          This build is not set up
        </Text>
        <Text tone="muted">
          It was built without working settings. Copy .env.example to .env in apps/mobile, correct these
          values and build again.
        </Text>
        <Card className="gap-4">
          {problems.map(({ name, problem }) => (
            <View key={name}>
              <Text variant="label">{name}</Text>
              <Text variant="detail" tone="warning">
                {problem}
              </Text>
            </View>
          ))}
        </Card>
        <Text variant="caption">
          Signing in also needs a mail or SMS service on the server, and taking deposits needs a payment
          service.
        </Text>
      </ScrollView>
    </Frame>
  );
}
