import { TabHeader } from '../../components/shell/TabHeader.tsx';

export function TodayScreen() {
  return <TabHeader tab="Today" />;
}
