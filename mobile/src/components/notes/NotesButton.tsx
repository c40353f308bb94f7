import type { AppRoutes } from '../../navigation/routes.ts';
import { useAppNavigation } from '../../navigation/useAppNavigation.ts';
import { Button } from '../ui/Button.tsx';

export function NotesButton({ label, ...place }: AppRoutes['Notes'] & { label: string }) {
  const navigation = useAppNavigation();
  return <Button kind="text" icon="book-outline" label={label} onPress={() => navigation.navigate('Notes', place)} />;
}
