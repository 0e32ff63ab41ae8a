import type { Venue } from '@banquette/core/venues/schema';
import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { toast } from '@/components/ui/toast';
import { useCity } from '@/hooks/discover/useCity';
import { useServices } from '@/hooks/shared/useServices';
import { dotted } from '../words';

function CopyButton({ what, text }: { what: string; text: string }): ReactElement {
  async function copy(): Promise<void> {
    if (await setStringAsync(text)) toast.success(`Copied the ${what}.`);
    else toast.error(`The ${what} could not be copied.`);
  }
  return <IconButton icon="copy-outline" label={`Copy the ${what}`} onPress={copy} />;
}

export function Whereabouts({ venue }: { venue: Venue }): ReactElement {
  const { map } = useServices();
  const { distanceTo } = useCity();
  return (
    <Section title="Getting there">
      <RowGroup>
        {map && (
          <View className="h-44 bg-raised">
            <map.MiniMap position={venue} label={`Map around ${venue.name}`} />
          </View>
        )}
        <Row
          icon="location-outline"
          label={venue.address}
          hint={dotted(venue.area, distanceTo(venue))}
          trailing={<CopyButton what="address" text={venue.address} />}
        />
        {!!venue.contact && (
          <Row
            icon="chatbubble-outline"
            label="Contact"
            hint={venue.contact}
            trailing={<CopyButton what="contact" text={venue.contact} />}
          />
        )}
      </RowGroup>
    </Section>
  );
}
