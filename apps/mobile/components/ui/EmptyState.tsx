import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import { cx } from './cx';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import type { Action } from './types';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: Action;
  className?: string;
}

export function EmptyState({ icon, title, message, action, className }: EmptyStateProps): ReactElement {
  return (
    <View className={cx('grow items-center justify-center gap-2 px-4 py-10', className)}>
      <View className="mb-3 rounded-pill bg-accent/5 p-3">
        <View className="h-16 w-16 items-center justify-center rounded-pill border border-accent/20 bg-accent/10">
          <Icon name={icon} size={28} tone="accent" />
        </View>
      </View>
      <Text role="heading" aria-level={2} variant="section" className="text-center">
        {title}
      </Text>
      {!!message && (
        <Text tone="muted" className="max-w-80 text-center">
          {message}
        </Text>
      )}
      {action && <Button {...action} size="small" className="mt-4 px-6" />}
    </View>
  );
}
