import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/toast';
import { shareLink } from '@/lib/sharing/share-link';

interface ShareableLinkProps {
  /** Missing while it is being made. */
  url: string | null | undefined;
  /** Sent along with the link. */
  message: string;
  onRevoke: () => void;
}

/** A private link, with the ways to send it and to turn it off. */
export function ShareableLink({ url, message, onRevoke }: ShareableLinkProps): ReactElement {
  async function copy(): Promise<void> {
    if (url && (await setStringAsync(url))) toast.success('Link copied');
    else toast.error('The link was not copied. Select it and copy it yourself.');
  }

  async function share(): Promise<void> {
    if (url && !(await shareLink(message, url))) await copy();
  }

  return (
    <>
      <Card glass className="flex-row items-center gap-2.5 rounded-input py-1.5 pr-0">
        <Icon name="link-outline" tone="muted" />
        {url ? (
          <Text selectable variant="caption" numberOfLines={1} className="flex-1">
            {url}
          </Text>
        ) : (
          <Skeleton className="h-4 flex-1" />
        )}
        <Button label="Revoke" variant="ghost" size="small" disabled={!url} onPress={onRevoke} />
      </Card>
      <View className="flex-row flex-wrap gap-2.5">
        <Button label="Share link" icon="share-outline" className="grow" disabled={!url} onPress={share} />
        <Button
          label="Copy link"
          icon="copy-outline"
          variant="secondary"
          className="grow"
          disabled={!url}
          onPress={copy}
        />
      </View>
    </>
  );
}
