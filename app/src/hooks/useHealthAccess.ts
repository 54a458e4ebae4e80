import { useQuery } from '@tanstack/react-query';
import { t } from 'i18next';
import { showNotice } from '@/components/Notice';
import { useWorkspace } from '@/contexts/Workspace.context';
import { connectHealthStore, healthLink, importFromHealthStore } from '@/lib/health/healthLink';
import { healthStore } from '@/lib/health/healthStore';
import { useDeviceValue } from './useDeviceValue';

const PERMISSION_KEY = ['healthPermission'];

export interface HealthAccess {
  status: 'unasked' | 'granted' | 'denied' | 'unavailable';
  /** With Apple Health, `granted` only means that the member was asked: it hides what they answered. */
  isAnswerHidden: boolean;
  /** Shows the system's prompt and, unless refused, starts importing. */
  request: () => Promise<void>;
  /** For "Enable in Settings". Undefined where there is no health store. */
  openSettings?: () => Promise<void>;
}

export function useHealthAccess(): HealthAccess {
  const workspace = useWorkspace();
  const link = useDeviceValue(healthLink);
  // Asked again on each return to the app, which is when a change in Settings shows.
  const { data: permission } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: async () => (await healthStore?.permission()) ?? 'unavailable',
    networkMode: 'always',
  });

  function statusNow(): HealthAccess['status'] {
    if (!healthStore || permission === 'unavailable') return 'unavailable';
    if (!link) return 'unasked';
    return (permission ?? link.status) === 'denied' ? 'denied' : 'granted';
  }

  async function request(): Promise<void> {
    try {
      const answer = await connectHealthStore(workspace);
      workspace.queryClient.setQueryData(PERMISSION_KEY, answer);
      // The first import can take a while, and Devices shows how it went.
      importFromHealthStore(workspace).catch(() => {});
    } catch {
      showNotice(t('devices.health.requestFailed'), { failure: true });
    }
  }

  return {
    status: statusNow(),
    isAnswerHidden: permission === 'undisclosed',
    request,
    openSettings: healthStore?.openSettings,
  };
}
