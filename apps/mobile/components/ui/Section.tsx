import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { cx } from './cx';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { Action } from './types';

interface SectionProps {
  title: string;
  detail?: string;
  action?: Action;
  children?: ReactNode;
  className?: string;
}

export function Section({ title, detail, action, children, className }: SectionProps): ReactElement {
  return (
    <View className={cx('gap-3', className)}>
      <View className="flex-row items-center gap-3">
        <Text role="heading" aria-level={2} variant="section" className="flex-1">
          {title}
        </Text>
        {!!detail && <Text variant="detail">{detail}</Text>}
        {action && (
          <Touchable
            label={`${action.label}: ${title}`}
            onPress={() => void action.onPress()}
            className="-my-2.5 min-h-11 min-w-11 items-end justify-center"
          >
            <Text variant="detail" tone="accent">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {children}
    </View>
  );
}
