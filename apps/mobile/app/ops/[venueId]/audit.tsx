export { AuditScreen as default } from '@/components/audit/AuditScreen';
