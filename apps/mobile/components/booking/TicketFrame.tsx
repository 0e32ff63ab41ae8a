import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Photo } from '@/components/ui/Photo';
import { Poster } from '@/components/ui/Poster';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { usePhotoUri } from '@/hooks/photos/usePhotoUri';
import type { StatusTag } from './wording';

export interface TicketHeading {
  photoUrl: string | null;
  eyebrow: string;
  title: string;
  tag?: StatusTag;
}

/** The card that a booking, a ticket, a pass and an invite all come on: a photo with a name, then the rest. */
export function TicketFrame({
  photoUrl,
  eyebrow,
  title,
  tag,
  children,
}: TicketHeading & { children: ReactNode }): ReactElement {
  const uri = usePhotoUri();
  return (
    <View className="overflow-hidden rounded-card border border-hairline bg-raised">
      <Photo uri={uri(photoUrl)} scrim="deep" className="min-h-32 justify-end px-5 pb-3 pt-16 wide:min-h-44">
        <Text variant="eyebrow">{eyebrow}</Text>
        <View className="flex-row flex-wrap items-end justify-between gap-x-3 gap-y-1">
          <Poster size={26} className="shrink">
            {title}
          </Poster>
          {tag && <Tag {...tag} className="pb-1" />}
        </View>
      </Photo>
      {children}
    </View>
  );
}
