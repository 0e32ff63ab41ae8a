import { useEffect, useRef, type ReactElement } from 'react';
import { Carousel, type CarouselRef } from 'react-native-reanimated-carousel';
import { Photo } from '@/components/ui/Photo';

interface PhotoCarouselProps {
  uris: (string | null)[];
  index: number;
  onChange: (index: number) => void;
  size: { width: number; height: number };
}

export function PhotoCarousel({ uris, index, onChange, size }: PhotoCarouselProps): ReactElement {
  const carousel = useRef<CarouselRef>(null);
  useEffect(() => {
    if (carousel.current?.getCurrentIndex() !== index) carousel.current?.scrollTo({ index, animated: true });
  }, [index]);

  return (
    <Carousel
      ref={carousel}
      data={uris}
      loop={false}
      style={size}
      renderWindowSize={3}
      onSnapToItem={onChange}
      // Only a sideways drag is the carousel's, so the page still scrolls from the photo.
      onConfigurePanGesture={(pan) => {
        pan.activeOffsetX([-10, 10]);
        pan.config.touchAction = 'pan-y';
      }}
      renderItem={({ item }) => <Photo scrim uri={item} style={size} />}
    />
  );
}
