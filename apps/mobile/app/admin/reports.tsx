import type { ReactElement } from 'react';
import { AdminScreen } from '@/components/admin/AdminScreen';
import { ReportQueue } from '@/components/moderation/ReportQueue';

export default function ReportsRoute(): ReactElement {
  return (
    <AdminScreen section="reports">
      <ReportQueue />
    </AdminScreen>
  );
}
