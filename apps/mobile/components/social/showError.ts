import { toast } from '@/components/ui/toast';

export function showError({ message }: { message: string }): void {
  toast.error(message);
}
