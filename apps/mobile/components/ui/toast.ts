import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { haptics } from '@/lib/design/haptics';

interface Toast {
  tone: 'success' | 'danger' | 'info';
  message: string;
}

export const useToast = create<{ current: Toast | null }>(() => ({ current: null }));

function show(current: Toast): void {
  useToast.setState({ current });
  AccessibilityInfo.announceForAccessibility(current.message);
}

export const toast = {
  success(message: string): void {
    haptics.success();
    show({ tone: 'success', message });
  },
  error(message: string): void {
    haptics.error();
    show({ tone: 'danger', message });
  },
  info(message: string): void {
    show({ tone: 'info', message });
  },
};
