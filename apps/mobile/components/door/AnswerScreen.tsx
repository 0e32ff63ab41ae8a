import { headcountOf, type Verdict } from '@banquette/core/door/verdict';
import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { cx } from '@/components/ui/cx';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Layer } from '@/components/ui/Layer';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/toast';
import { Touchable } from '@/components/ui/Touchable';
import type { DoorAnswer } from '@/hooks/door/useCheckIn';
import { useOpsVenue } from '@/hooks/ops/useOpsVenue';
import { useCall } from '@/hooks/shared/useCall';
import { haptics } from '@/lib/design/haptics';
import { colors, sizes } from '@/lib/design/tokens';

const CLEARS_AFTER_MS = 3000;

const LOOKS: Record<Verdict['tone'], { icon: IconName; buzz: keyof typeof haptics }> = {
  success: { icon: 'checkmark', buzz: 'success' },
  warning: { icon: 'alert', buzz: 'warning' },
  danger: { icon: 'close', buzz: 'error' },
};

interface PillProps {
  text: string;
  label?: string;
  disabled: boolean;
  onPress: () => void;
}

function Pill({ text, label = text, ...press }: PillProps): ReactElement {
  return (
    <Touchable
      label={label}
      className={cx(
        'min-h-[54px] min-w-[54px] items-center justify-center rounded-pill bg-page',
        text.length > 2 && 'px-6',
        press.disabled && 'opacity-60',
      )}
      {...press}
    >
      <Text variant="strong">{text}</Text>
    </Touchable>
  );
}

/** What a code turned out to be, filling the screen so that it reads at arm's length in the dark. */
export function AnswerScreen({ answer, onClear }: { answer: DoorAnswer; onClear: () => void }): ReactElement {
  const { code, verdict, bearer, admitted, caveat } = answer;
  const { venue } = useOpsVenue();
  const insets = useSafeAreaInsets();
  const [counting, setCounting] = useState(false);
  const correct = useCall('correctCheckIn', {
    onSuccess: (_, { to }) => {
      toast.success(bearer && to > 0 ? headcountOf({ ...bearer, arrivedCount: to }) : 'Check-in undone');
      onClear();
    },
    onError: (error) => toast.error(error.message),
  });
  const spoken = [verdict.title, bearer?.name, bearer?.place, verdict.reason, caveat]
    .filter(Boolean)
    .join(', ');
  const staying = counting || !correct.isIdle;

  useEffect(() => {
    haptics[LOOKS[verdict.tone].buzz]();
    AccessibilityInfo.announceForAccessibility(spoken);
  }, [verdict, spoken]);

  useEffect(() => {
    if (staying) return;
    const timer = setTimeout(onClear, CLEARS_AFTER_MS);
    return () => clearTimeout(timer);
  }, [staying, onClear]);

  function pill(text: string, to: number, label?: string): ReactElement {
    const recount = (): void =>
      correct.mutate({ venueId: venue.id, code, from: bearer?.arrivedCount ?? 0, to });
    return <Pill key={text} text={text} label={label} disabled={correct.isPending} onPress={recount} />;
  }

  return (
    <Layer label={verdict.title} onClose={onClear}>
      <ScrollView
        style={{ backgroundColor: colors[verdict.tone] }}
        contentContainerStyle={{
          flexGrow: 1,
          paddingTop: insets.top,
          paddingBottom: insets.bottom + sizes.gutter,
        }}
      >
        <Pressable
          role="button"
          aria-label={`${spoken}. Continue`}
          onPress={onClear}
          className="grow items-center justify-center gap-2 p-6"
        >
          <View className="mb-4 size-32 items-center justify-center rounded-pill bg-page">
            <Icon name={LOOKS[verdict.tone].icon} size={84} color={colors[verdict.tone]} />
          </View>
          <Text
            variant="poster"
            tone="onAccent"
            maxFontSizeMultiplier={1.1}
            className="text-center text-[44px] leading-[46px] wide:text-[72px] wide:leading-[76px]"
          >
            {verdict.title}
          </Text>
          {bearer && (
            <>
              <Text variant="title" tone="onAccent" className="mt-2 text-center">
                {bearer.name}
              </Text>
              <Text variant="heading" tone="onAccent" className="text-center">
                {bearer.place}
              </Text>
            </>
          )}
          <Text variant="bar" tone="onAccent" className="mt-2 max-w-column text-center">
            {verdict.reason}
          </Text>
          {!!caveat && (
            <Text
              variant="label"
              className="mt-4 max-w-96 overflow-hidden rounded-input bg-page px-4 py-3 text-center"
            >
              {caveat}
            </Text>
          )}
        </Pressable>

        {bearer && admitted > 0 && (
          <View className="w-full max-w-column items-center gap-3 self-center px-5 pb-4">
            {counting && (
              <Text variant="section" tone="onAccent">
                How many are in, in all?
              </Text>
            )}
            <View className="max-w-full flex-row flex-wrap justify-center gap-2">
              {counting &&
                Array.from({ length: bearer.size }, (_, index) =>
                  pill(`${index + 1}`, index + 1, `${index + 1} in`),
                )}
              {!counting && pill('Undo', Math.max(0, bearer.arrivedCount - admitted))}
              {!counting && bearer.kind !== 'pass' && bearer.size > 1 && (
                <Pill
                  text="Change the count"
                  disabled={correct.isPending}
                  onPress={() => setCounting(true)}
                />
              )}
            </View>
          </View>
        )}
      </ScrollView>
    </Layer>
  );
}
