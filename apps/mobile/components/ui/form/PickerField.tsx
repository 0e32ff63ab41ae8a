import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { cx } from '../cx';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field, fieldBox, type FieldProps } from './Field';

interface PickerFieldProps extends FieldProps {
  /** The choice so far, in words. */
  text: string | undefined;
  placeholder: string;
  icon: IconName;
  disabled?: boolean;
  onPress: () => void;
  /** The sheet that it opens. */
  children: ReactNode;
}

/** Looks like a text field, and opens a picker. */
export function PickerField({
  text,
  placeholder,
  icon,
  disabled,
  onPress,
  children,
  ...field
}: PickerFieldProps): ReactElement {
  return (
    <Field {...field}>
      <View>
        <Touchable
          label={`${field.label}: ${text ?? placeholder}`}
          onPress={onPress}
          disabled={disabled}
          className={cx(fieldBox(field.error), disabled && 'opacity-40')}
        >
          <Text
            tone={text ? 'default' : 'muted'}
            numberOfLines={1}
            className="flex-1 font-medium text-[16px]"
          >
            {text ?? placeholder}
          </Text>
          <Icon name={icon} size={18} tone="muted" />
        </Touchable>
        {children}
      </View>
    </Field>
  );
}
