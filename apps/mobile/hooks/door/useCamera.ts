import { useQuery } from '@tanstack/react-query';
import { useCameraPermissions } from 'expo-camera';
import { useState } from 'react';
import { Linking } from 'react-native';
import { prepareDecoder } from '@/lib/door/decoder';

export interface Camera {
  status: 'starting' | 'ready' | 'denied' | 'failed';
  fail: () => void;
  retry: () => void;
}

/** Asks for the camera, and gets the QR decoder ready. */
export function useCamera(): Camera {
  const [permission, askPermission] = useCameraPermissions({ request: true });
  const [failed, setFailed] = useState(false);
  const decoder = useQuery({ queryKey: ['qrDecoder'], queryFn: prepareDecoder, staleTime: Infinity });

  async function retry(): Promise<void> {
    setFailed(false);
    if (decoder.isError) void decoder.refetch();
    const { granted, canAskAgain } = await askPermission();
    if (!granted && !canAskAgain) await Linking.openSettings();
  }

  function status(): Camera['status'] {
    if (permission && !permission.granted) return 'denied';
    if (failed || decoder.isError) return 'failed';
    return permission && decoder.data ? 'ready' : 'starting';
  }

  return { status: status(), fail: () => setFailed(true), retry: () => void retry() };
}
