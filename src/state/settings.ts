import { useCatalog } from './context';
import { useSource } from './subscriptions';

export { ERA_INNINGS, settingsSchema, type Settings } from '../storage/settings';

export const useSettings = () => useSource(useCatalog().settings);
