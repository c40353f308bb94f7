import { TabHeader } from '../../components/shell/TabHeader.tsx';

export function ReportsScreen() {
  return <TabHeader tab="Reports" />;
}
