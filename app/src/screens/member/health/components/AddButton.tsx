import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/Icon';

export function AddButton(props: { label: string; onPress: () => unknown }): ReactNode {
  return <IconButton icon={Plus} className="bg-default" {...props} />;
}
