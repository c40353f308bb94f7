import { TabHeader } from '../../components/shell/TabHeader.tsx';

export function AssistantScreen() {
  return <TabHeader tab="Assistant" />;
}
