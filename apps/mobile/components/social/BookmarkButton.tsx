import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { useBookmark } from '@/hooks/social/useToggles';
import { haptics } from '@/lib/design/haptics';
import { showError } from './showError';

interface BookmarkButtonProps {
  venueId: string;
  variant?: 'photo' | 'plain';
}

export function BookmarkButton({ venueId, variant = 'photo' }: BookmarkButtonProps): ReactElement {
  const { on, isLoading, toggle } = useBookmark(venueId);
  return (
    <IconButton
      variant={variant}
      icon={on ? 'bookmark' : 'bookmark-outline'}
      tone={on ? 'accent' : undefined}
      label={on ? 'Remove bookmark' : 'Bookmark'}
      disabled={isLoading}
      onPress={() => {
        haptics.selection();
        toggle(showError);
      }}
    />
  );
}
