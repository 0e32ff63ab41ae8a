import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Segments } from '@/components/ui/Segments';
import { useBack } from '@/components/ui/useBack';
import { lookAround } from '@/store/account';
import { ContactForm, type ContactKind } from './ContactForm';

const KINDS: { value: ContactKind; label: string }[] = [
  { value: 'email', label: 'E-mail' },
  { value: 'phone', label: 'Phone' },
];

export function ContactStep({
  contact,
  onSent,
}: {
  contact: string;
  onSent: (contact: string) => void;
}): ReactNode {
  const [kind, setKind] = useState<ContactKind>(contact.startsWith('+') ? 'phone' : 'email');
  const goBack = useBack('/');

  function skip(): void {
    lookAround();
    goBack();
  }

  return (
    <View className="gap-4">
      <Segments label="Sign in with" options={KINDS} value={kind} onChange={setKind} />
      <ContactForm kind={kind} initialContact={contact} onSent={onSent} />
      <Button variant="ghost" size="small" label="Look around first" onPress={skip} />
    </View>
  );
}
