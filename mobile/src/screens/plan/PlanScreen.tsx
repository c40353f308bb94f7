import { TabHeader } from '../../components/shell/TabHeader.tsx';

export function PlanScreen() {
  return <TabHeader tab="Plan" />;
}
