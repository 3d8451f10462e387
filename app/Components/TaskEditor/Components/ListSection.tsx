import { Button } from '@Components/Button';
import { Section } from '@Components/Section';
import Plus from 'lucide-react-native/icons/plus';
import type { PropsWithChildren, ReactElement } from 'react';

interface ListSectionProps extends PropsWithChildren {
  title: string;
  addLabel: string;
  onAdd: () => void;
}

export function ListSection({ title, addLabel, onAdd, children }: ListSectionProps): ReactElement {
  return (
    <Section
      title={title}
      action={<Button variant="text" icon={Plus} label={addLabel} onPress={onAdd} />}
    >
      {children}
    </Section>
  );
}
