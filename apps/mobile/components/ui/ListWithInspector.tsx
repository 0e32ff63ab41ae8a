import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '@/lib/design/tokens';
import { PanelHeader } from './PanelHeader';
import { Sheet } from './Sheet';
import { useWide } from './useWide';

interface ListWithInspectorProps {
  /** The list. */
  children: ReactNode;
  open: boolean;
  title: string;
  eyebrow?: string;
  onClose: () => void;
  inspector: ReactNode;
  /** Fills the side panel while nothing is chosen. */
  placeholder?: ReactNode;
  /** Off where the list scrolls by itself. */
  scroll?: boolean;
}

/** Edits beside the list on a wide window, and in a sheet over it on a narrow one. */
export function ListWithInspector({
  children,
  open,
  inspector,
  placeholder,
  scroll = true,
  ...heading
}: ListWithInspectorProps): ReactElement {
  const wide = useWide();
  const below = useSafeAreaInsets().bottom + sizes.gutter;

  return (
    <View className="flex-1 flex-row gap-4">
      <View className="flex-1">
        {scroll ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ flexGrow: 1, gap: 16, paddingBottom: below }}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {!wide && (
          <Sheet open={open} {...heading}>
            {inspector}
          </Sheet>
        )}
      </View>
      {wide && (open || !!placeholder) && (
        <View className="card w-[36%] min-w-80 overflow-hidden p-0" style={{ marginBottom: below }}>
          {open ? (
            <>
              <PanelHeader {...heading} className="pt-4" />
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-4 px-5 pb-5">
                {inspector}
              </ScrollView>
            </>
          ) : (
            placeholder
          )}
        </View>
      )}
    </View>
  );
}
