import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/form/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Photo } from '@/components/ui/Photo';
import { ProgressBar } from '@/components/ui/ProgressBar';
import type { usePhotoUpload } from '@/hooks/photos/usePhotoUpload';
import { usePhotoUri } from '@/hooks/photos/usePhotoUri';

interface FlyerFieldProps {
  value: string | null | undefined;
  onChange: (flyerUrl: string | null) => void;
  upload: ReturnType<typeof usePhotoUpload>;
}

export function FlyerField({ value, onChange, upload }: FlyerFieldProps): ReactElement {
  const uri = usePhotoUri();
  const { progress, error } = upload;
  return (
    <Field label="Flyer" error={error ?? undefined}>
      <View className="flex-row items-center gap-2">
        <Photo uri={progress?.previewUri ?? uri(value, 'thumb')} className="mr-1 size-[72px] rounded-input" />
        {progress ? (
          <ProgressBar label={progress.label} value={progress.fraction} className="flex-1" />
        ) : (
          <Button
            label={value ? 'Replace' : 'Add a flyer'}
            icon="image-outline"
            variant="secondary"
            size="small"
            className="flex-1"
            onPress={() => void upload.pick(onChange)}
          />
        )}
        {!!value && !progress && (
          <IconButton icon="trash-outline" label="Remove the flyer" onPress={() => onChange(null)} />
        )}
      </View>
    </Field>
  );
}
