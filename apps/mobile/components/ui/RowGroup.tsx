import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { cx } from './cx';
import { Divider } from './Divider';
import { Text } from './Text';

interface RowGroupProps {
  title?: string;
  children: ReactNode;
  className?: string;
}

export function RowGroup({ title, children, className }: RowGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View className={cx('gap-2', className)}>
      {!!title && (
        <Text role="heading" aria-level={2} variant="eyebrow" tone="muted" className="px-1">
          {title}
        </Text>
      )}
      <View className="card overflow-hidden p-0">
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  );
}
